import { mergeWith } from 'es-toolkit';
import fc from 'fast-check';
import { z } from 'zod';
import { runScenario } from './runScenario';
import { scenarioArbitrary } from './scenarioArbitrary';
import { setUpSimulatedServer } from './SimulatedServer';

const { SIMULATION_SCENARIO_COUNT: scenarioCount, SIMULATION_SEED: seed } = z
  .object({
    SIMULATION_SCENARIO_COUNT: z.coerce.number().int().positive().default(30),
    SIMULATION_SEED: z.coerce.number().int().default(1),
  })
  .parse(process.env);

const SHRINKING_TIMEOUT_MS = 10 * 60_000;
const SCENARIO_TIMEOUT_MS = 30_000;

const { resetServer } = setUpSimulatedServer();

it(
  `converges to the model in ${scenarioCount} fault scenarios from seed ${seed}`,
  async () => {
    const totals = {};
    const property = fc.asyncProperty(scenarioArbitrary, async steps => {
      const statistics = await runScenario(await resetServer(), steps);
      mergeWith(totals, statistics, (total = 0, count) => total + count);
    });

    await fc.assert(property, { numRuns: scenarioCount, seed, includeErrorInReport: true });

    process.stdout.write(`Simulation totals: ${JSON.stringify(totals)}\n`);
  },
  SHRINKING_TIMEOUT_MS + scenarioCount * SCENARIO_TIMEOUT_MS,
);
