export { expect } from '@playwright/test';

export { default as CITIES } from '../../dev/demo/cities.json';
export { offsetPosition } from '../../src/lib/distance';
export { findRows, updateRows } from './database';
export { API_URL } from './environment';
export { createEmail, readMail, readMailedCode } from './mail';
export {
  DEMO_NAMES,
  PASSWORD,
  createAccount,
  getPortraitPath,
  sendMessage,
  uploadImage,
  type Account,
  type Member,
} from './members';
export { createModerator, type Moderator } from './moderators';
export type { Phone } from './Phone';
export { captureScreen } from './screenshots';
export { test } from './test';
