import { checkAcknowledgements } from './checkAcknowledgements';
import { checkConvergence } from './checkConvergence';
import { checkInvariants } from './checkInvariants';
import { OPERATIONS, type Step } from './operations';
import type { SimulatedServer } from './SimulatedServer';
import { Simulation } from './Simulation';

/** Both phones hold one project with a pin, so that the generated steps produce conflicts. */
const SHARED_PROJECT_STEPS: Step[] = [
  [0, 'createProject', {}],
  [0, 'createPin', { photoCount: 1 }],
  [0, 'reopenApp', {}],
  [1, 'signIn', { userIndex: 0 }],
  [0, 'backUpServer', {}],
];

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
