import fc from 'fast-check';
import { OPERATIONS, type OperationName, type Step } from './operations';

const ALL_OPERATIONS = Object.keys(OPERATIONS) as OperationName[];
const PROJECT_WRITES: OperationName[] = [
  'editProject',
  'startRecording',
  'stopRecording',
  'deleteProject',
];
const PIN_WRITES: OperationName[] = ['createPin', 'editPin', 'deletePin'];
const FILE_WRITES: OperationName[] = ['attachPhoto', 'attachDocument'];
const DELETIONS: OperationName[] = ['removePhoto', 'removeDocument', 'deletePin', 'deleteProject'];

/** Generates one of `names`. `overrides` replaces generated parameters. */
function generateStep(phoneIndex: number, names: OperationName[], overrides = {}) {
  return fc.oneof(
    ...names.map(name => ({
      weight: OPERATIONS[name].weight,
      arbitrary: fc
        .record<object>(OPERATIONS[name].arbitraries)
        .map(parameters => [phoneIndex, name, { ...parameters, ...overrides }] as Step),
    })),
  );
}

/** Step sequences that reach a race condition, which independent random steps seldom do. */
function generateRaces(phoneIndex: number): fc.Arbitrary<Step[]>[] {
  const generateLocal = generateStep.bind(null, phoneIndex);
  const generateRemote = generateStep.bind(null, 1 - phoneIndex);
  const generateWriteDuring = (route: string, writes: OperationName[]) => [
    generateLocal(['holdRequest'], { route }),
    generateLocal(writes),
    generateLocal(['setConnected']),
    generateLocal(['releaseRequests']),
    generateLocal(['setConnected'], { isConnected: true }),
  ];
  const remoteUpload = [
    generateRemote([...FILE_WRITES, 'createPin']),
    generateRemote(['reopenApp']),
  ];
  const recording = [generateLocal(['startRecording']), generateLocal(['emitFixes'])];
  const generateRestoreAfter = (writes: fc.Arbitrary<Step>[]) => [
    generateLocal(['reopenApp']),
    generateLocal(['backUpServer']),
    ...writes,
    // The upload succeeds, and the pull that would follow it does not.
    generateLocal(['injectFault'], { route: 'GET /projects$', fault: 'lost_request' }),
    generateLocal(['reopenApp']),
    generateLocal(['restoreServer'], { index: 0 }),
  ];

  return [
    [generateLocal(PROJECT_WRITES), ...generateWriteDuring('POST /sync/projects', PROJECT_WRITES)],
    [generateLocal(PIN_WRITES), ...generateWriteDuring('POST /sync/pins', PIN_WRITES)],
    [generateLocal(FILE_WRITES), ...generateWriteDuring('POST /(media|projects)', DELETIONS)],
    [...recording, ...generateWriteDuring('POST /sync/points', ['emitFixes', 'deleteProject'])],
    [...remoteUpload, ...generateWriteDuring('GET /projects/', [...PIN_WRITES, ...DELETIONS])],
    [...remoteUpload, ...generateWriteDuring('GET /media', DELETIONS)],
    [
      ...remoteUpload,
      generateLocal(['injectFault'], { route: 'GET /media' }),
      generateLocal(['openProject']),
    ],
    [
      generateLocal(['expireToken'], { route: '/(sync|projects)' }),
      generateLocal(['scheduleKill']),
      generateLocal(['reopenApp']),
    ],
    generateRestoreAfter([generateLocal([...PIN_WRITES, ...FILE_WRITES, ...DELETIONS])]),
    generateRestoreAfter(recording),
  ].map(steps => fc.tuple(...steps));
}

const stepSequence = fc.oneof(
  ...[0, 1].flatMap(phoneIndex => [
    { weight: 7, arbitrary: fc.tuple(generateStep(phoneIndex, ALL_OPERATIONS)) },
    { weight: 1, arbitrary: fc.oneof(...generateRaces(phoneIndex)) },
  ]),
);

export const scenarioArbitrary: fc.Arbitrary<Step[]> = fc
  .noBias(fc.array(stepSequence, { maxLength: 50, size: 'max' }))
  .map(sequences => sequences.flat());
