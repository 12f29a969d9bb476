import assert from 'node:assert';
import { inspect } from 'node:util';
import { RECORD_KINDS } from './ReferenceModel';
import type { SimulatedPhone } from './SimulatedPhone';

function checkRecording({ device, expectedReplica: replica }: SimulatedPhone) {
  const id = replica?.expectedRecordingId;
  const project = id ? replica.findRecord('projects', { id }) : undefined;
  // Of all pulled changes, only `ended` and a deletion stop a recording.
  const isRecording = project !== undefined && project.status !== 'ended';
  const actual = {
    watcherCount: device.location.watcherCount,
    isServiceRunning: device.foregroundService.isRunning,
    hasRecordingStatus: project?.status === 'recording',
  };
  const expected = {
    watcherCount: isRecording ? 1 : 0,
    isServiceRunning: isRecording,
    hasRecordingStatus: isRecording,
  };
  assert.deepStrictEqual(actual, expected);
}

function checkUserIsolation({ device, replicas }: SimulatedPhone) {
  for (const replica of replicas.values()) {
    const records = RECORD_KINDS.flatMap(kind => replica.listRecords(kind));
    const foreignRecord = records.find(record => !replica.user.model.hasRecord(record.id));
    assert(!foreignRecord, `A record that its user never wrote: ${inspect(foreignRecord)}`);
  }
  const forbiddenRequest = device.network.requests.find(request => request.status === 403);
  assert(!forbiddenRequest, `${forbiddenRequest?.route} was answered with 403`);
}

/** These hold after every step, whatever faults are active. */
export function checkInvariants(phone: SimulatedPhone) {
  const [reportedError] = phone.device.crashReporter.errors;
  assert(!reportedError, `The app reported a crash: ${inspect(reportedError)}`);
  assert(
    phone.getSignedInReplica() === phone.expectedReplica,
    `Unexpected session state ${inspect(phone.app.session.getState())}`,
  );
  checkRecording(phone);
  checkUserIsolation(phone);
}
