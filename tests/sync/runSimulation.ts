/** `npm run test:sync [-- SEED_COUNT [FIRST_SEED]]`: runs seeded simulations on a temporary server. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import axios from 'axios';
import { range, retry, Semaphore } from 'es-toolkit';
import { z } from 'zod';

import { Simulation } from './Simulation';

const DEFAULT_SEED_COUNT = 12;
const CONCURRENT_SEED_COUNT = 4;

async function findUnusedPort() {
  const portProbe = createServer().listen(0, '127.0.0.1');
  await once(portProbe, 'listening');
  const { port } = portProbe.address() as AddressInfo;
  await once(portProbe.close(), 'close');
  return port;
}

/** Returns the number of seeds that failed. */
async function runSeeds(baseUrl: string, seeds: number[]) {
  const semaphore = new Semaphore(CONCURRENT_SEED_COUNT);
  const eventCounts: Record<string, number> = {};
  const countEvent = (name: string) => (eventCounts[name] = (eventCounts[name] ?? 0) + 1);
  let failedCount = 0;

  await Promise.all(
    seeds.map(async (seed) => {
      await semaphore.acquire();
      try {
        await new Simulation(baseUrl, seed, countEvent).runScenario();
      } catch (error) {
        failedCount += 1;
        console.error(`seed ${seed} failed: ${error}`);
      } finally {
        semaphore.release();
      }
    }),
  );
  console.log(Object.fromEntries(Object.entries(eventCounts).sort()));
  return failedCount;
}

async function main() {
  const [seedCount = DEFAULT_SEED_COUNT, firstSeed = 1] = z
    .array(z.coerce.number().int().positive())
    .parse(process.argv.slice(2));
  const port = await findUnusedPort();
  const baseUrl = `http://127.0.0.1:${port}`;
  const server = spawn('poetry', `-C server run python -m dev.serve_temporary ${port}`.split(' '), {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  try {
    await retry(() => axios.get(`${baseUrl}/health`), { retries: 240, delay: 250 });
    const failedCount = await runSeeds(baseUrl, range(firstSeed, firstSeed + seedCount));
    console.log(`${seedCount - failedCount} passed, ${failedCount} failed`);
    process.exitCode = failedCount > 0 ? 1 : 0;
  } finally {
    server.kill();
  }
}

void main();
