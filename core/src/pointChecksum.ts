export const POINT_CHECKSUM_MODULUS = 2 ** 32;

/**
 * Returns the sum of the last 32 bits of each id, modulo 2^32. It is independent of order and
 * additive over disjoint sets. Equal counts alone do not imply equal sets after a server restore
 * when two phones recorded the same project.
 */
export function calculatePointChecksum(pointIds: Iterable<string>, initialChecksum = 0): number {
  let checksum = initialChecksum;
  for (const pointId of pointIds) {
    checksum = (checksum + parseInt(pointId.slice(-8), 16)) % POINT_CHECKSUM_MODULUS;
  }
  return checksum;
}
