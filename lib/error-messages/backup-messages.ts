import type { BackupErrors } from '@/domain/errors/backup-errors';

import type { MessageTable } from './message-table';

export const backupMessages: MessageTable<BackupErrors> = {
  newerVersion: () => 'It was saved by a newer version of Clearload. Update the app to open it.',
};
