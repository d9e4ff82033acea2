import { startGoBackend, type GoBackend } from '../support/goBackend';
import { runSchedule } from './runSchedule';

const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 30);

const seeds = Array.from({ length: RUN_COUNT }, (_, index) => FIRST_SEED + index);

// Jest starts concurrent tests before `beforeAll`, so the first of them starts the server.
let backend: Promise<GoBackend> | undefined;
afterAll(async () => (await backend)?.dispose());

test.concurrent.each(seeds)('schedule %i keeps every invariant', async (seed) => {
  backend ??= startGoBackend();

  await runSchedule(await backend, seed);
});
