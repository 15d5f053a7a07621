export { expect } from '@playwright/test';

export { default as CITIES } from '../../dev/demo/cities.json';
export { offsetPosition } from '../../src/lib/distance';
export { findRows, updateRows } from './database';
export { API_URL } from './environment';
export { createEmail, readMailedCode } from './mail';
export {
  DEMO_NAMES,
  createAccount,
  getPortraitPath,
  sendMessage,
  type Account,
  type Member,
} from './members';
export type { Phone } from './Phone';
export { captureScreen } from './screenshots';
export { test } from './test';
