import { useStore } from 'zustand';

import { useAppStore } from '@/context/StoreProvider';
import { RECORDS_FILE_ID } from '@/lib/backup/backup-history';

/** Returns the ISO instant of the latest exported or imported backup, or null when there is none. */
export function useLastBackupAt(): string | null {
  return useStore(
    useAppStore(),
    (state) => state.backupHistory[RECORDS_FILE_ID]?.exportedAt ?? null,
  );
}
