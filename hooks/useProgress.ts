import { useState } from 'react';

import type { ProgressListener } from '@/lib/yield-to-ui';

export interface Progress {
  label: string;
  fraction: number;
}

/** Tracks one long task. progress is null while none runs. */
export function useProgress() {
  const [progress, setProgress] = useState<Progress | null>(null);

  function runWithProgress<Result>(
    label: string,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    setProgress({ label, fraction: 0 });
    return task((fraction) => setProgress({ label, fraction })).finally(() => setProgress(null));
  }

  return { progress, runWithProgress };
}
