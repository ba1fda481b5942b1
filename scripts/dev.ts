/** `npm run dev`: runs the Go dev server, Metro and the browser preview until one of them exits. */
import { spawnSync } from 'node:child_process';

import { concurrently } from 'concurrently';

import { PREVIEW_BASE_PATH } from '../dev/serverProxy.mts';
import { DATABASE_URL, LISTEN_ADDRESS, METRO_PORT, PREVIEW_PORT } from './environment';
import { MAINTENANCE_DATABASE, queryDatabase } from './postgres';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPrerequisites(): Promise<void> {
  if (spawnSync('go', ['version']).error) {
    exitWithMessage('Go is not on PATH: install Go 1.26 or later from https://go.dev/dl/.');
  }
  await queryDatabase(MAINTENANCE_DATABASE, 'SELECT 1').catch((error: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to postgres://user:password@host:port/uptower_dev.`,
    ),
  );
}

async function runProcesses(): Promise<void> {
  console.log(`
  Preview  http://localhost:${PREVIEW_PORT}${PREVIEW_BASE_PATH}
  Server   http://${LISTEN_ADDRESS}
  Metro    http://localhost:${METRO_PORT}

  Ctrl-C stops all three.
`);
  await concurrently(
    [
      {
        name: 'server',
        command: 'go run ./dev',
        cwd: 'server',
        env: { DATABASE_URL, LISTEN_ADDRESS },
      },
      { name: 'metro', command: `react-native start --no-interactive --port ${METRO_PORT}` },
      {
        name: 'preview',
        command: `vite --strictPort --port ${PREVIEW_PORT}`,
        env: { LISTEN_ADDRESS },
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
  ).result.catch(() => {
    // `concurrently` has already printed the failed command and its exit code.
    process.exitCode = 1;
  });
}

void checkPrerequisites().then(runProcesses);
