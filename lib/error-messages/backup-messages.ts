import type { BackupErrors } from '@/domain/errors/backup-errors';

import type { MessageTable } from './message-table';

export const backupMessages: MessageTable<BackupErrors> = {};
