import fc from 'fast-check';
import { defineOperation } from './defineOperation';

export const signIn = defineOperation(
  3,
  { userIndex: fc.nat(1) },
  async ({ simulation, phone }, { userIndex }) => {
    await phone.openApp();
    await phone.attemptSignIn(simulation.users[userIndex]);
  },
);

export const signOut = defineOperation(2, {}, async ({ phone }) => {
  await phone.openApp();
  await phone.attemptSignOut();
});

export const restartApp = defineOperation(3, {}, ({ phone }) => phone.device.killProcess());

export const leaveApp = defineOperation(2, {}, ({ phone }) => phone.device.setForeground(false));

export const reopenApp = defineOperation(8, {}, ({ phone }) => phone.reopenApp());

export const advanceTime = defineOperation(
  12,
  { durationMs: fc.constantFrom(3_000, 3_000, 45_000, 15 * 60_000) },
  ({ simulation }, { durationMs }) => simulation.advanceTime(durationMs),
);
