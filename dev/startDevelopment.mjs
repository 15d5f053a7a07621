// `npm run dev [-- --reset]`: prepares the database, then runs every process.
import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { isIPv4 } from 'node:net';

if (existsSync('.env')) {
  process.loadEnvFile();
}
mkdirSync('.local', { recursive: true });

const serverUrl = new URL(process.env.PUBLIC_URL || 'http://localhost:8000');
// With a LAN address in PUBLIC_URL, a phone on the same network can connect.
const serverHost = isIPv4(serverUrl.hostname)
  ? serverUrl.hostname
  : '127.0.0.1';
const previewPort = process.env.PREVIEW_PORT || '5173';
const metroPort = process.env.RCT_METRO_PORT || '8081';
const RUN_IN_BACKEND = 'poetry -C backend run';

Object.assign(process.env, {
  DJANGO_SETTINGS_MODULE: 'dev.server.settings',
  PYTHONPATH: process.cwd(),
  PYTHONUNBUFFERED: '1',
  PUBLIC_URL: serverUrl.origin,
  NEARISH_PREVIEW_API_URL: serverUrl.origin,
});

function runStep(command) {
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

const resetFlag = process.argv.includes('--reset') ? '--reset' : '';
runStep(`${RUN_IN_BACKEND} python manage.py prepare_database ${resetFlag}`);
runStep('node dev/demo/renderPortraits.mjs');
runStep(`${RUN_IN_BACKEND} python manage.py seed_demo`);

const commands = {
  server: `${RUN_IN_BACKEND} python -m nearish.server --reload --host ${serverHost} --port ${serverUrl.port || 8000}`,
  jobs: `${RUN_IN_BACKEND} celery --quiet --app nearish worker --beat --pool solo`,
  metro: `react-native start --no-interactive --port ${metroPort}`,
  preview: `vite --config dev/preview/vite.config.mts --port ${previewPort}`,
};

console.log(`Open Nearish at http://localhost:${previewPort}`);
concurrently(
  Object.entries(commands).map(([name, command]) => ({ name, command })),
  { prefixColors: ['auto'], killOthersOn: ['success', 'failure'] },
).result.catch(() => {
  // concurrently has already printed which process failed.
  process.exitCode = 1;
});
