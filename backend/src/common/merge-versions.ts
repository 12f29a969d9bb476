import { isEqual } from 'es-toolkit';

export interface MergeResult<Version> {
  /** One version per distinct id, in the order of `sentVersions`. */
  versions: Version[];
  changedVersions: Version[];
}

export function mergeVersions<Version extends { id: string }>(
  storedVersions: Version[],
  sentVersions: Version[],
  resolveConflict: (left: Version, right: Version) => Version,
): MergeResult<Version> {
  const storedById = new Map(storedVersions.map(version => [version.id, version]));
  const mergedById = new Map<string, Version>();
  for (const sent of sentVersions) {
    const current = mergedById.get(sent.id) ?? storedById.get(sent.id) ?? sent;
    mergedById.set(sent.id, resolveConflict(current, sent));
  }
  const versions = [...mergedById.values()];
  return {
    versions,
    changedVersions: versions.filter(version => !isEqual(version, storedById.get(version.id))),
  };
}

/** Responses carry `ownerId` on live records; a tombstone has no content. */
export function addOwnerId<Version extends { deleted: boolean }>(
  versions: Version[],
  ownerId: string,
): Version[] {
  return versions.map(version => (version.deleted ? version : { ...version, ownerId }));
}
