/** The failure modes of a write: that write alone fails, or it and every later one do. */
export const FAULT_METHODS = ['failAtWrite', 'stopAtWrite'];

/**
 * Runs the scenario of createScenario once for each write that it makes, with a fault at that
 * write, and a last time without one. checkResult receives whether the operation resolved.
 */
export async function runWithEachWriteFault(faultMethod, createScenario) {
  for (let position = 1; ; position++) {
    const { faults, runOperation, checkResult } = await createScenario();
    const initialWriteCount = faults.writeCount;
    faults[faultMethod](position);
    const isAcknowledged = await runOperation().then(
      () => true,
      () => false,
    );
    const wasFaultReached = faults.writeCount - initialWriteCount >= position;
    await checkResult(isAcknowledged);
    if (wasFaultReached) continue;
    expect({ isAcknowledged, hasWritten: position > 1 }).toEqual({
      isAcknowledged: true,
      hasWritten: true,
    });
    return;
  }
}
