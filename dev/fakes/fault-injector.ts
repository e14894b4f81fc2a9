/** Read and write failures for the fake key-value store and the fake files. */
export function createFaultInjector() {
  let failingWrites = { first: Infinity, last: Infinity };

  const faults = {
    isReadFailing: false,
    isWriteFailing: false,
    writeCount: 0,
    /** Fails only the write with this 1-based position, counted from now. */
    failAtWrite(position: number) {
      const first = faults.writeCount + position;
      failingWrites = { first, last: first };
    },
    /** Fails that write and every later one, as when the process is killed. */
    stopAtWrite(position: number) {
      failingWrites = { first: faults.writeCount + position, last: Infinity };
    },
    clearFaults() {
      faults.isReadFailing = false;
      faults.isWriteFailing = false;
      failingWrites = { first: Infinity, last: Infinity };
    },
    assertReadSucceeds() {
      if (faults.isReadFailing) throw new Error('injected read failure');
    },
    assertWriteSucceeds() {
      const position = ++faults.writeCount;
      const isInRange = position >= failingWrites.first && position <= failingWrites.last;
      if (faults.isWriteFailing || isInRange) {
        throw new Error(`injected failure of write ${position}: no space left on device`);
      }
    },
  };
  return faults;
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;
