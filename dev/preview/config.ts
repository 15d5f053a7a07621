import type { AppConfig } from '../../src/config/appConfig';

export const config: AppConfig = {
  apiUrl: import.meta.env.NEARISH_PREVIEW_API_URL,
  supportEmail: 'support@example.com',
};
