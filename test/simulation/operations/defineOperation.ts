import fc from 'fast-check';
import type { ModelRecords, RecordKind } from '../ReferenceModel';
import type { Replica } from '../Replica';
import type { SimulatedPhone } from '../SimulatedPhone';
import type { Simulation } from '../Simulation';

export interface DeviceContext {
  simulation: Simulation;
  phone: SimulatedPhone;
}

export interface UserContext extends DeviceContext {
  replica: Replica;
  /** The phone's clock when the operation starts. */
  now: string;
}

type ParameterArbitraries<Parameters> = {
  [Key in keyof Parameters]: fc.Arbitrary<Parameters[Key]>;
};

/** Small, so that the two phones often select the same record. */
export const recordIndex = fc.nat(2);

export function selectRecord<Item>(records: Item[], index: number): Item | undefined {
  return records[index % records.length];
}

/** `weight` is the operation's relative frequency in generated scenarios. */
export function defineOperation<Parameters>(
  weight: number,
  arbitraries: ParameterArbitraries<Parameters>,
  run: (context: DeviceContext, parameters: Parameters) => unknown,
) {
  return { weight, arbitraries, run };
}

/** The user first opens the app and, if necessary, signs in. If that fails, nothing else happens. */
export function defineUserOperation<Parameters>(
  weight: number,
  arbitraries: ParameterArbitraries<Parameters>,
  run: (context: UserContext, parameters: Parameters) => Promise<unknown>,
) {
  return defineOperation(weight, arbitraries, async ({ simulation, phone }, parameters) => {
    await phone.openApp();
    await phone.attemptSignIn(phone.defaultUser);
    const replica = phone.getSignedInReplica();
    if (replica) await run({ simulation, phone, replica, now: phone.getNow() }, parameters);
  });
}

/**
 * Resolves to whether the write happened. A completed action always counts, whatever the database
 * holds. Only after a kill does `isStored` decide.
 */
export async function runWrite(
  { phone }: DeviceContext,
  action: () => unknown,
  isStored: () => unknown,
) {
  return (await phone.runAction(action)) || Boolean(isStored());
}

/** Adds a new record to the model. Only its id, which the app generates, comes from the phone. */
export function addCreatedRecord<Kind extends RecordKind>(
  { replica }: UserContext,
  kind: Kind,
  fields: Omit<ModelRecords[Kind], 'id'>,
) {
  const record = replica.findNewRecord(kind, fields);
  if (!record) throw new Error(`The phone stored none of its ${kind} as ${JSON.stringify(fields)}`);
  replica.user.model.addVersion(kind, record);
}

export async function createRecord<Kind extends RecordKind>(
  context: UserContext,
  kind: Kind,
  fields: Omit<ModelRecords[Kind], 'id'>,
  action: () => unknown,
) {
  const isStored = () => context.replica.findNewRecord(kind, fields);
  if (await runWrite(context, action, isStored)) addCreatedRecord(context, kind, fields);
}

export async function writeVersion<Kind extends 'projects' | 'pins'>(
  context: UserContext,
  kind: Kind,
  version: ModelRecords[Kind],
  action: () => unknown,
) {
  const { replica } = context;
  const isWritten = await runWrite(context, action, () => replica.findRecord(kind, version));
  if (isWritten) replica.user.model.addVersion(kind, version);
  return isWritten;
}

export function defineDeletion<Kind extends RecordKind>(
  weight: number,
  kind: Kind,
  deleteRecord: (phone: SimulatedPhone, record: ModelRecords[Kind]) => Promise<unknown>,
) {
  return defineUserOperation(weight, { index: recordIndex }, async (context, { index }) => {
    const { phone, replica } = context;
    const record = selectRecord(replica.listRecords(kind), index);
    if (!record) return;
    const isDeleted = () => !replica.findRecord(kind, record);
    if (await runWrite(context, () => deleteRecord(phone, record), isDeleted)) {
      replica.user.model.deleteRecord(record.id);
    }
  });
}
