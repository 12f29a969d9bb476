import fc from 'fast-check';
import jwt from 'jsonwebtoken';
import { defineOperation } from './defineOperation';

const HOUR_MS = 3_600_000;
const IMMEDIATE_FAULTS = [
  'lost_request',
  'lost_response',
  'duplicate',
  'server_error',
  'captive_portal',
] as const;

/** Route patterns other than OAuth's. */
const recordRoute = fc.constantFrom(
  '/(sync|media|projects)',
  'POST /sync',
  'POST /sync/projects',
  'POST /sync/points',
  'POST /sync/pins',
  'GET /projects$',
  'GET /projects/.+/(pins|documents)',
  'GET /projects/.+/points|GET /media',
  'POST /(media|projects)|DELETE /media',
);
const anyRoute = fc.oneof(
  { weight: 2, arbitrary: recordRoute },
  { weight: 1, arbitrary: fc.constantFrom('.', '/oauth') },
);

export const setConnected = defineOperation(
  5,
  { isConnected: fc.boolean() },
  ({ phone }, { isConnected }) => phone.device.network.setConnected(isConnected),
);

export const injectFault = defineOperation(
  10,
  {
    fault: fc.constantFrom(...IMMEDIATE_FAULTS, 'timeout'),
    route: anyRoute,
    count: fc.constantFrom(1, 2, 12),
  },
  ({ phone }, { fault, route, count }) =>
    phone.device.network.injectFault(fault, { route: new RegExp(route), count }),
);

/** Gives each of the next requests its own fault, or none, so cycles end at arbitrary stages. */
export const injectFaultSequence = defineOperation(
  8,
  {
    faults: fc.array(fc.option(fc.constantFrom(...IMMEDIATE_FAULTS), { freq: 2 }), {
      maxLength: 60,
      size: 'max',
    }),
  },
  ({ phone }, { faults }) => {
    for (const fault of faults) {
      phone.device.network.injectFault(fault ?? (({ sendRequest }) => sendRequest()), { count: 1 });
    }
  },
);

/** Later operations run while the request is in flight. */
export const holdRequest = defineOperation(
  8,
  { route: anyRoute, phase: fc.constantFrom('request', 'response') },
  async ({ simulation, phone }, { route, phase }) => {
    simulation.requestReleases.push(
      phone.device.network.holdRequest(new RegExp(route), phase).release,
    );
    await phone.reopenApp();
  },
);

/** The phone sees a failure, and the server receives the request later, out of order. */
export const delayRequest = defineOperation(
  2,
  { route: recordRoute },
  ({ simulation, phone }, { route }) =>
    phone.device.network.injectFault(
      ({ sendRequest }) => {
        simulation.requestReleases.push(sendRequest);
        return Promise.reject(new Error('The connection was reset'));
      },
      { route: new RegExp(route), count: 1 },
    ),
);

export const releaseRequests = defineOperation(4, {}, ({ simulation }) =>
  simulation.releaseRequests(),
);

/** The next request carries its token with the same claims and an expiry time in the past. */
export const expireToken = defineOperation(
  4,
  { route: recordRoute },
  ({ simulation, phone }, { route }) =>
    phone.device.network.injectFault(
      ({ request: { headers }, sendRequest }) => {
        const claims = jwt.decode(headers.Authorization.replace('Bearer ', ''), { json: true });
        const token = jwt.sign(
          { ...claims, exp: 1 },
          simulation.server.backend.configuration.jwtSecret,
        );
        return sendRequest({ headers: { ...headers, Authorization: `Bearer ${token}` } });
      },
      { route: new RegExp(route), count: 1 },
    ),
);

export const shiftClock = defineOperation(
  4,
  { offsetHours: fc.constantFrom(-1, 1, -24, -8_760, 8_760) },
  ({ phone: { device } }, { offsetHours }) =>
    device.clock.setTime(device.clock.getTimeMs() + offsetHours * HOUR_MS),
);

export const scheduleKill = defineOperation(
  8,
  { writeCount: fc.oneof(fc.nat(4), fc.nat(30)) },
  ({ phone }, { writeCount }) => phone.device.killAfterWrites(writeCount),
);

export const backUpServer = defineOperation(3, {}, async ({ simulation }) => {
  simulation.backups.unshift(await simulation.server.createBackup());
});

/** Index 0 is the newest backup. */
export const restoreServer = defineOperation(
  3,
  { index: fc.nat(1) },
  ({ simulation }, { index }) => {
    simulation.restoreCount++;
    return simulation.server.restoreBackup(simulation.backups[index % simulation.backups.length]);
  },
);
