import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import { useAppStore } from '@/context/StoreProvider';

/**
 * Writes the daily snapshot and removes unused files when the app is idle: after a minute tick
 * with no commit since the one before, and when it moves to the background.
 */
export function BackgroundMaintenance() {
  const store = useAppStore();
  const { clock, lifecycle } = useServices();

  useEffect(() => {
    const { clearSharedFiles, runIdleTasks } = store.getState();
    let documentAtLastTick = store.getState().document;

    function handleTick() {
      const { document } = store.getState();
      if (document === documentAtLastTick) void runIdleTasks();
      documentAtLastTick = document;
    }

    void clearSharedFiles();
    const unsubscribers = [
      clock.subscribeToMinutes(handleTick),
      lifecycle.subscribe((state) => state === 'background' && void runIdleTasks()),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [store, clock, lifecycle]);

  return null;
}
