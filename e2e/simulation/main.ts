import { Semaphore } from 'async-mutex';
import { splitIntoBatches } from '../../frontend/src/utils/batches';
import { sumBy } from '../../frontend/src/utils/sumBy';
import { Simulation, type SimulationResult } from './Simulation';
import { SimulationServer, type Account } from './SimulationServer';

const CONCURRENT_SEED_COUNT = 4;

function readPositiveInteger(
  variableName: string,
  defaultValue: number,
): number {
  const value = Number(process.env[variableName] ?? defaultValue);
  if (!Number.isInteger(value) || value < 1) {
    throw new Error(`${variableName} must be a positive integer`);
  }
  return value;
}

const seedCount = readPositiveInteger('SIMULATION_SEED_COUNT', 20);
const firstSeed = readPositiveInteger('SIMULATION_FIRST_SEED', 1);

/** Resolves to null when the seed ends in an error. A run of one seed prints its events. */
async function runSeed(
  server: SimulationServer,
  seed: number,
  accounts: [Account, Account],
): Promise<SimulationResult | null> {
  const simulation = new Simulation(server, seed, accounts);
  try {
    const result = await simulation.runSeed();
    result.differences.forEach(({ kind, description }) =>
      console.error(`Seed ${seed}: ${kind} ${description}`),
    );
    return result;
  } catch (error) {
    console.error(`Seed ${seed}: ${String(error)}`);
    return null;
  } finally {
    if (seedCount === 1) {
      console.log(simulation.eventLog.join('\n'));
    }
  }
}

async function runSeeds(server: SimulationServer): Promise<void> {
  const startedAtMs = Date.now();
  const accountPairs = splitIntoBatches(
    await server.createAccounts(2 * seedCount),
    2,
  ) as [Account, Account][];
  const semaphore = new Semaphore(CONCURRENT_SEED_COUNT);
  const outcomes = await Promise.all(
    accountPairs.map((accounts, index) =>
      semaphore.runExclusive(() =>
        runSeed(server, firstSeed + index, accounts),
      ),
    ),
  );

  const results = outcomes.filter((result) => result !== null);
  const differences = results.flatMap((result) => result.differences);
  const failureCounts = {
    lost: differences.filter(({ kind }) => kind === 'lost').length,
    duplicated: differences.filter(({ kind }) => kind === 'duplicated').length,
    altered: differences.filter(({ kind }) => kind === 'altered').length,
    mismatchedPhotoFiles: await server.countMismatchedPhotoFiles(),
    unfinishedSeeds: seedCount - results.length,
  };
  console.log({
    seeds: seedCount,
    writes: sumBy(results, ({ counts }) => counts.writes),
    requests: sumBy(results, ({ counts }) => counts.requests),
    faultyRequests: sumBy(results, ({ counts }) => counts.faults),
    finalRecords: sumBy(results, ({ counts }) => counts.records),
    finalPhotos: sumBy(results, ({ counts }) => counts.photos),
    ...failureCounts,
    seconds: Math.round((Date.now() - startedAtMs) / 1000),
  });
  process.exitCode = Object.values(failureCounts).some((count) => count > 0)
    ? 1
    : 0;
}

async function runSimulation(): Promise<void> {
  const server = await SimulationServer.start();
  try {
    await runSeeds(server);
  } finally {
    await server.stop();
  }
}

void runSimulation();
