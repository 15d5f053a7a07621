import type { AppConfig } from './appConfig';

// Babel replaces each of these expressions with its build-time value.
declare const process: {
  env: {
    NEARISH_API_URL?: string;
    NEARISH_SUPPORT_EMAIL?: string;
    MAPBOX_ACCESS_TOKEN?: string;
  };
};

export interface BuildConfig extends AppConfig {
  mapboxAccessToken: string | null;
}

export interface BuildSettings {
  apiUrl?: string;
  supportEmail?: string;
  mapboxAccessToken?: string;
}

// A release build never uses these: Metro refuses to bundle without the values.
const DEBUG_API_URL = 'http://localhost:8000';
const DEBUG_SUPPORT_EMAIL = 'support@example.com';

export function parseBuildSettings(settings: BuildSettings): BuildConfig {
  return {
    apiUrl: settings.apiUrl?.trim().replace(/\/+$/, '') || DEBUG_API_URL,
    supportEmail: settings.supportEmail?.trim() || DEBUG_SUPPORT_EMAIL,
    mapboxAccessToken: settings.mapboxAccessToken?.trim() || null,
  };
}

export function readBuildConfig(): BuildConfig {
  return parseBuildSettings({
    apiUrl: process.env.NEARISH_API_URL,
    supportEmail: process.env.NEARISH_SUPPORT_EMAIL,
    mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN,
  });
}
