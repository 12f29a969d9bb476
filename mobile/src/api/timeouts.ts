/** Covers DNS, the TLS handshake and a small response on a weak 2G or 3G signal. */
export const REQUEST_TIMEOUT_MS = 30_000;

/** For a response of unknown size. A page of 5,000 points is about 110 kB after compression. */
export const LIST_TIMEOUT_MS = 90_000;

/**
 * The longest time without a progress event, after which a transfer fails so that it does not hold
 * the sync cycle for its full timeout. Upload progress counts bytes that entered the socket buffer,
 * so the value also covers draining that buffer.
 */
export const TRANSFER_IDLE_TIMEOUT_MS = 180_000;

/** 32 kbit/s. */
const MIN_THROUGHPUT_BYTES_PER_MS = 4;

export function getTransferTimeoutMs(byteCount: number): number {
  return REQUEST_TIMEOUT_MS + Math.ceil(byteCount / MIN_THROUGHPUT_BYTES_PER_MS);
}
