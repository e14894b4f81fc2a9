import {
  DEFAULT_INVOICE_PREFIX,
  DEFAULT_OVERDUE_REMINDER_DAYS,
  DEFAULT_PAYMENT_TERMS_DAYS,
  DEFAULT_REMINDER_LEAD_MIN,
} from '@/constants/defaults';

import { type BusinessDocument, DOCUMENT_VERSION } from './schemas/document';
import type { BusinessProfile } from './schemas/profile';

export function createDefaultProfile(currency: string): BusinessProfile {
  return {
    name: '',
    logoUri: null,
    phone: '',
    email: '',
    address: '',
    taxRatePct: 0,
    currency,
    invoicePrefix: DEFAULT_INVOICE_PREFIX,
    nextInvoiceNo: 1,
    nextQuoteNo: 1,
    paymentTermsDays: DEFAULT_PAYMENT_TERMS_DAYS,
    overdueReminderDays: DEFAULT_OVERDUE_REMINDER_DAYS,
    defaultReminderLeadMin: DEFAULT_REMINDER_LEAD_MIN,
    taxId: '',
    quoteTerms: '',
    paymentInstructions: '',
    paymentLink: '',
    appearance: 'system',
  };
}

export function createEmptyDocument(profile: BusinessProfile): BusinessDocument {
  return {
    version: DOCUMENT_VERSION,
    profile,
    priceList: null,
    customers: [],
    crewMembers: [],
    trucks: [],
    quotes: [],
    jobs: [],
    invoices: [],
    payments: [],
    haulItems: [],
    refunds: [],
    expenses: [],
  };
}
