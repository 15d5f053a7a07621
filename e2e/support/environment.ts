import { resolve } from 'node:path';

/** Runs with different slots share no port, database or directory. */
const SLOT = Number(process.env.E2E_SLOT ?? 0);

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const LOCAL_DIRECTORY = resolve(ROOT_DIRECTORY, '.local');
export const RUN_DIRECTORY = resolve(LOCAL_DIRECTORY, `e2e-${SLOT}`);
export const MAIL_DIRECTORY = resolve(RUN_DIRECTORY, 'mail');

export const API_PORT = 18000 + SLOT;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_PORT = 19000 + SLOT;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

// Only the server comes from DATABASE_URL: each run deletes its own database.
const databaseUrl = new URL(
  process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432',
);
databaseUrl.pathname = `nearish_e2e_${SLOT}`;

export const DATABASE_URL = databaseUrl.href;
export const REDIS_URL = process.env.REDIS_URL || 'redis://127.0.0.1:6379/14';
