import type { Chunk } from './manifest';

const MAX_SEGMENT_LENGTH = 200;
const MIN_SEGMENT_LENGTH = MAX_SEGMENT_LENGTH / 2;

/** Consecutive records of one collection. chunk is null until they are written. */
export interface Segment {
  records: readonly unknown[];
  chunk: Chunk | null;
}

export interface StoredSegment extends Segment {
  chunk: Chunk;
}

function matchesAt(records: readonly unknown[], start: number, segment: Segment): boolean {
  return segment.records.every((record, offset) => record === records[start + offset]);
}

/** Covers records with stored segments, matched by record identity, and unwritten runs between. */
function matchSegments(records: readonly unknown[], storedSegments: readonly StoredSegment[]) {
  const byFirstRecord = new Map(storedSegments.map((segment) => [segment.records[0], segment]));
  const segments: Segment[] = [];
  let runStart = 0;
  let index = 0;

  function endRun() {
    if (runStart < index) segments.push({ records: records.slice(runStart, index), chunk: null });
  }

  while (index < records.length) {
    const segment = byFirstRecord.get(records[index]);
    if (segment && matchesAt(records, index, segment)) {
      endRun();
      segments.push(segment);
      index += segment.records.length;
      runStart = index;
    } else {
      index += 1;
    }
  }
  endRun();
  return segments;
}

/** Joins each unwritten run with short neighbors, or each appended record would be a chunk. */
function mergeShortSegments(segments: readonly Segment[]): Segment[] {
  const isMergeable = ({ chunk, records }: Segment) =>
    !chunk || records.length < MIN_SEGMENT_LENGTH;
  const merged: Segment[] = [];
  for (const segment of segments) {
    const last = merged.at(-1);
    if (last && !(last.chunk && segment.chunk) && isMergeable(last) && isMergeable(segment)) {
      merged[merged.length - 1] = { records: last.records.concat(segment.records), chunk: null };
    } else {
      merged.push(segment);
    }
  }
  return merged;
}

function splitEvenly({ records }: Segment): Segment[] {
  const segmentCount = Math.ceil(records.length / MAX_SEGMENT_LENGTH);
  const getStart = (index: number) => Math.floor((index * records.length) / segmentCount);
  return Array.from({ length: segmentCount }, (_, index) => ({
    records: records.slice(getStart(index), getStart(index + 1)),
    chunk: null,
  }));
}

/** Divides records into segments, reusing the stored ones whose records are unchanged. */
export function planSegments(
  records: readonly unknown[],
  storedSegments: readonly StoredSegment[],
): Segment[] {
  return mergeShortSegments(matchSegments(records, storedSegments)).flatMap((segment) =>
    segment.chunk ? segment : splitEvenly(segment),
  );
}

/** Returns the records of segments that storedSegments does not hold. */
export function findChangedRecords(
  segments: readonly Segment[],
  storedSegments: readonly StoredSegment[],
): unknown[] {
  const plannedSegments = new Set(segments);
  const storedRecords = new Set(
    storedSegments.flatMap((segment) => (plannedSegments.has(segment) ? [] : segment.records)),
  );
  return segments.flatMap(({ chunk, records }) =>
    chunk ? [] : records.filter((record) => !storedRecords.has(record)),
  );
}
