/** Receives the completed part of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Ends the current macrotask, so that pending renders and touches run before work continues. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Maps the progress of the step at index onto a task of stepCount equal steps. */
export function scaleProgress(
  onProgress: ProgressListener,
  index: number,
  stepCount: number,
): ProgressListener {
  return (fraction) => onProgress((index + fraction) / stepCount);
}
