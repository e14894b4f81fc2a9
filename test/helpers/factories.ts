import { createDefaultProfile, createEmptyDocument } from '@/domain/empty-document';
import { calculateTotals } from '@/domain/totals';

/** Tuesday 2027-03-23 at 09:41 local time. */
export const NOW = new Date(2027, 2, 23, 9, 41);

export function createRuleContext(now = NOW) {
  let idCount = 0;
  return { now, createId: () => `generated-${++idCount}` };
}

export function createProfile(overrides = {}) {
  return { ...createDefaultProfile('USD'), name: 'Haul Co', ...overrides };
}

export function createDocument(overrides = {}) {
  return { ...createEmptyDocument(createProfile()), ...overrides };
}

export function createLineItem(overrides = {}) {
  return { description: 'Junk removal', qty: 1, unit: 'load', unitPrice: 33000, ...overrides };
}

export function createCustomer(overrides = {}) {
  return {
    id: 'customer-1',
    name: 'Dana Whitfield',
    phone: '(555) 010-0111',
    email: 'dana@example.com',
    address: '418 Alder St, Springfield',
    notes: '',
    archived: false,
    createdAt: '2027-03-20T12:00:00.000Z',
    taxExempt: false,
    paymentTermsDays: null,
    ...overrides,
  };
}

export function createTruck(overrides = {}) {
  return {
    id: 'truck-1',
    name: 'Truck 1',
    plate: '7HX 204',
    capacityYd3: 15,
    active: true,
    registrationDueDate: null,
    insuranceDueDate: null,
    ...overrides,
  };
}

export function createCrewMember(overrides = {}) {
  return { id: 'crew-1', name: 'Marcus', role: 'Driver', phone: '', active: true, ...overrides };
}

export function createQuote(overrides = {}) {
  return {
    id: 'quote-1',
    number: 'Q-0001',
    customerId: 'customer-1',
    lines: [createLineItem()],
    discount: 0,
    taxRatePct: 0,
    notes: '',
    validUntil: '2027-04-22',
    status: 'draft',
    jobId: null,
    createdAt: '2027-03-22T12:00:00.000Z',
    address: '',
    taxExempt: false,
    signature: null,
    ...overrides,
  };
}

export function createJob(overrides = {}) {
  return {
    id: 'job-1',
    customerId: 'customer-1',
    quoteId: null,
    address: '418 Alder St, Springfield',
    start: '2027-03-23T10:30',
    durationMin: 120,
    truckId: null,
    crewIds: [],
    lines: [createLineItem()],
    status: 'scheduled',
    reminderLeadMin: 30,
    notificationId: null,
    invoiceId: null,
    discount: 0,
    taxRatePct: 0,
    taxExempt: false,
    notes: '',
    poNumber: '',
    arrivalWindowMin: 0,
    seriesId: null,
    photos: [],
    printsPhotos: false,
    ...overrides,
  };
}

/** total follows the pricing unless overrides sets it; status does not follow any payment. */
export function createInvoice(overrides = {}) {
  const invoice = {
    id: 'invoice-1',
    number: 'INV-0001',
    customerId: 'customer-1',
    jobId: null,
    lines: [createLineItem()],
    discount: 0,
    taxRatePct: 0,
    issueDate: '2027-03-15',
    dueDate: '2027-03-29',
    status: 'unpaid',
    reminderNotificationId: null,
    billToName: 'Dana Whitfield',
    billToAddress: '418 Alder St, Springfield',
    notes: '',
    poNumber: '',
    taxExempt: false,
    sentAt: null,
    writeOff: null,
    ...overrides,
  };
  return { total: calculateTotals(invoice).total, ...invoice };
}

export function createPayment(overrides = {}) {
  return {
    id: 'payment-1',
    invoiceId: 'invoice-1',
    amount: 10000,
    date: '2027-03-15',
    method: 'cash',
    note: '',
    jobId: null,
    tip: 0,
    batchId: null,
    ...overrides,
  };
}

export function createRefund(overrides = {}) {
  return {
    id: 'refund-1',
    invoiceId: 'invoice-1',
    jobId: null,
    amount: 5000,
    date: '2027-03-20',
    method: 'cash',
    note: '',
    ...overrides,
  };
}

export function createHaulItem(overrides = {}) {
  return {
    id: 'item-1',
    jobId: 'job-1',
    description: 'Sofa',
    qty: 1,
    fate: 'resale',
    disposalFee: null,
    salePrice: null,
    sold: false,
    photoUri: null,
    saleDate: null,
    ...overrides,
  };
}

export function createExpense(overrides = {}) {
  return {
    id: 'expense-1',
    date: '2027-03-23',
    category: 'fuel',
    amount: 8000,
    truckId: null,
    note: '',
    receiptUri: null,
    disposal: null,
    ...overrides,
  };
}
