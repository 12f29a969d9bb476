import { resolvePinConflict, type PinVersion } from '@ovoo/core';
import { isEqual } from 'es-toolkit';
import { listPhotos, replaceContentRevision, writeMediaTombstone } from './mediaRecords';
import { assertAccess, listVersions, type Tables } from './tables';

export function listPins(tables: Tables, projectId: string): PinVersion[] {
  return listVersions(tables.pins).filter(pin => pin.projectId === projectId);
}

function storePin(tables: Tables, ownerId: string, pin: PinVersion): PinVersion {
  const { id, updatedAt } = pin;
  const stored = tables.pins.get(id)?.version;
  const { projectId } = stored ?? pin;
  const isDiscarded = !pin.deleted && tables.projects.get(projectId)?.version.deleted;
  const incoming: PinVersion = isDiscarded
    ? (stored ?? { id, projectId, deleted: true, updatedAt })
    : { ...pin, projectId };
  const version = resolvePinConflict(stored ?? incoming, incoming);
  if (isEqual(version, stored)) return version;
  tables.pins.set(id, { ownerId, version });
  replaceContentRevision(tables, projectId);
  if (version.deleted) {
    for (const photo of listPhotos(tables, projectId)) {
      if (photo.pinId === id) writeMediaTombstone(tables, ownerId, { id: photo.id }, updatedAt);
    }
  }
  return version;
}

/** Returns one stored version per distinct id, in request order. */
export function storePins(tables: Tables, ownerId: string, pins: PinVersion[]): PinVersion[] {
  assertAccess(
    ownerId,
    pins.map(({ id, projectId }) => {
      const project = tables.projects.get(projectId);
      return { id, rows: [tables.pins.get(id), project], isMissing: !project };
    }),
  );
  return [...new Map(pins.map(pin => [pin.id, storePin(tables, ownerId, pin)])).values()];
}
