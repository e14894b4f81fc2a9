const BYTES_PER_KILOBYTE = 1024;

/** Rounds up to a whole unit: `12 KB`, `160 MB`. */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobyteCount < BYTES_PER_KILOBYTE
    ? `${kilobyteCount} KB`
    : `${Math.ceil(kilobyteCount / BYTES_PER_KILOBYTE)} MB`;
}
