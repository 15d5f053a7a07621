const fs = require('node:fs');
const path = require('node:path');

const ENV_FILE = path.resolve(__dirname, '../../.env');

/** The only environment variables that are inlined into the bundle. */
const SETTING_NAMES = [
  'NEARISH_API_URL',
  'NEARISH_SUPPORT_EMAIL',
  'MAPBOX_ACCESS_TOKEN',
];

/**
 * Loads `.env` into `process.env`, which takes precedence, and returns the
 * values of `SETTING_NAMES`.
 * @returns {Record<string, string>}
 */
function loadBuildSettings() {
  if (fs.existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  return Object.fromEntries(
    SETTING_NAMES.map(name => [name, process.env[name]?.trim() ?? '']),
  );
}

/** @param {string} address */
function isHttpsOrigin(address) {
  if (!URL.canParse(address)) {
    return false;
  }
  const url = new URL(address);
  return url.protocol === 'https:' && url.href === `${url.origin}/`;
}

/**
 * Throws one error that lists every invalid setting.
 * @param {Record<string, string>} settings
 * @param {{ isRelease: boolean }} options
 */
function validateBuildSettings(settings, { isRelease }) {
  const apiUrl = settings.NEARISH_API_URL;
  const supportEmail = settings.NEARISH_SUPPORT_EMAIL;
  const mapboxToken = settings.MAPBOX_ACCESS_TOKEN;
  const errors = [];
  if (isRelease && !isHttpsOrigin(apiUrl)) {
    errors.push(
      `NEARISH_API_URL must be an https:// origin in a release build, got "${apiUrl}".`,
    );
  }
  if (isRelease && !/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(supportEmail)) {
    errors.push(
      `NEARISH_SUPPORT_EMAIL must be an email address in a release build, got "${supportEmail}".`,
    );
  }
  if (mapboxToken && !mapboxToken.startsWith('pk.')) {
    errors.push(
      'MAPBOX_ACCESS_TOKEN must be a public token (prefix "pk."), because the bundle contains it.',
    );
  }
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
}

module.exports = { SETTING_NAMES, loadBuildSettings, validateBuildSettings };
