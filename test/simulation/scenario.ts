import fc from 'fast-check';
import { checkAcknowledgements } from './checkAcknowledgements';
import { checkConvergence } from './checkConvergence';
import { checkInvariants } from './checkInvariants';
import * as contentOperations from './operations/contentOperations';
import * as deviceOperations from './operations/deviceOperations';
import * as faultOperations from './operations/faultOperations';
import * as projectOperations from './operations/projectOperations';
import * as recordingOperations from './operations/recordingOperations';
import type { SimulatedServer } from './SimulatedServer';
import { Simulation } from './Simulation';

const OPERATIONS = {
  ...projectOperations,
  ...recordingOperations,
  ...contentOperations,
  ...deviceOperations,
  ...faultOperations,
};
type Operations = typeof OPERATIONS;

export type Step = {
  [Name in keyof Operations]: [
    phoneIndex: number,
    name: Name,
    parameters: Parameters<Operations[Name]['run']>[1],
  ];
}[keyof Operations];

/** Both phones hold one project with a pin, so that the generated steps produce conflicts. */
const SHARED_PROJECT_STEPS: Step[] = [
  [0, 'createProject', {}],
  [0, 'createPin', { photoCount: 1 }],
  [0, 'reopenApp', {}],
  [1, 'signIn', { userIndex: 0 }],
  [0, 'backUpServer', {}],
];

const stepArbitrary = fc.oneof(
  ...Object.entries(OPERATIONS).map(([name, { weight, arbitraries }]) => ({
    weight,
    arbitrary: fc.tuple(
      fc.nat(1),
      fc.constant(name),
      fc.record<object>(arbitraries, { noNullPrototype: true }),
    ),
  })),
) as fc.Arbitrary<Step>;

export const scenarioArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }));

export async function runScenario(server: SimulatedServer, steps: Step[]) {
  const simulation = await Simulation.create(server);
  try {
    for (const [phoneIndex, name, parameters] of [...SHARED_PROJECT_STEPS, ...steps]) {
      await OPERATIONS[name].run(
        { simulation, phone: simulation.phones[phoneIndex] },
        parameters as never,
      );
      for (const phone of simulation.phones) {
        await phone.device.waitUntilIdle();
        await phone.recoverFromKill();
        checkInvariants(phone);
      }
      await checkAcknowledgements(simulation);
    }
    await checkConvergence(simulation);
    return { stepCount: steps.length, ...simulation.getStatistics() };
  } finally {
    await simulation.dispose();
  }
}
