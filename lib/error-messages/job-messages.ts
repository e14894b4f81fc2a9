import type { JobErrors } from '@/domain/errors/job-errors';

import type { MessageTable } from './message-table';

export const jobMessages: MessageTable<JobErrors> = {};
