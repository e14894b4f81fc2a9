import type { CsvErrors } from '@/domain/errors/csv-errors';

import type { MessageTable } from './message-table';

export const csvMessages: MessageTable<CsvErrors> = {};
