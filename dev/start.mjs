/** `npm run dev`: prepares the database, then runs the API, the worker and Metro until Ctrl-C. */
import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

const POETRY_RUN = 'poetry -C server run';

const preparation = spawnSync(`${POETRY_RUN} python -m dev.prepare`, {
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

concurrently(
  [
    {
      name: 'api',
      // Every interface, so that a phone on the same network can connect.
      command: `${POETRY_RUN} uvicorn dev.main:create_dev_app --factory --reload --host 0.0.0.0 --port 8000`,
    },
    {
      name: 'worker',
      command: `${POETRY_RUN} celery -A rotalift.worker worker --beat --concurrency 1`,
    },
    // Raw output keeps Expo's QR code and keyboard shortcuts.
    { name: 'app', command: 'expo start dev --dev-client --web', raw: true },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => process.exit(1));
