import type { BillingErrors } from '@/domain/errors/billing-errors';

import type { MessageTable } from './message-table';

export const billingMessages: MessageTable<BillingErrors> = {};
