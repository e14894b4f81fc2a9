import { PAYMENT_METHOD_LABELS } from '@/domain/billing/payment-methods';
import { getExpenseTitle } from '@/domain/expenses/expense-labels';
import { joinDetails } from '@/domain/formatter';
import { findRecord, getRecord } from '@/domain/records';
import { getSale } from '@/domain/reports/cash-entries';
import type { ReportEntry } from '@/domain/reports/figures';
import { isInvoice } from '@/domain/reports/sale-totals';
import type { BusinessDocument } from '@/domain/schemas/document';
import type { Payment, Refund } from '@/domain/schemas/payment';

interface EntryDescription {
  title: string;
  detail: string;
  openRecord: (navigation: StackNavigation) => void;
}

const ITEM_ENTRY_LABELS = { item: '', itemSale: 'Sold', itemFee: 'Disposal fee' };

function getCustomerName({ customers }: BusinessDocument, { customerId }: { customerId: string }) {
  return getRecord(customers, customerId).name;
}

function describeCashRecord(
  document: BusinessDocument,
  record: Payment | Refund,
  label: string,
): EntryDescription {
  const sale = getSale(document, record);
  return {
    title: getCustomerName(document, sale),
    detail: joinDetails(label, record.jobId && 'Deposit', isInvoice(sale) && sale.number),
    openRecord: (navigation) =>
      isInvoice(sale)
        ? navigation.navigate('InvoiceDetail', { invoiceId: sale.id })
        : navigation.navigate('JobDetail', { jobId: sale.id }),
  };
}

/** entry must come from a report of this version of document. */
export function describeEntry(
  document: BusinessDocument,
  { type, recordId }: ReportEntry,
): EntryDescription {
  switch (type) {
    case 'payment': {
      const payment = getRecord(document.payments, recordId);
      return describeCashRecord(document, payment, PAYMENT_METHOD_LABELS[payment.method]);
    }
    case 'refund':
      return describeCashRecord(document, getRecord(document.refunds, recordId), 'Refund');
    case 'invoice': {
      const invoice = getRecord(document.invoices, recordId);
      return {
        title: getCustomerName(document, invoice),
        detail: invoice.number,
        openRecord: (navigation) => navigation.navigate('InvoiceDetail', { invoiceId: recordId }),
      };
    }
    case 'quote': {
      const quote = getRecord(document.quotes, recordId);
      return {
        title: getCustomerName(document, quote),
        detail: quote.number,
        openRecord: (navigation) => navigation.navigate('QuoteEditor', { quoteId: recordId }),
      };
    }
    case 'job': {
      const job = getRecord(document.jobs, recordId);
      return {
        title: getCustomerName(document, job),
        detail: job.address,
        openRecord: (navigation) => navigation.navigate('JobDetail', { jobId: recordId }),
      };
    }
    case 'expense': {
      const expense = getRecord(document.expenses, recordId);
      const truckName = findRecord(document.trucks, expense.truckId)?.name;
      return {
        title: getExpenseTitle(expense),
        detail: joinDetails(truckName, expense.note || expense.disposal?.facility),
        openRecord: (navigation) => navigation.navigate('ExpenseForm', { expenseId: recordId }),
      };
    }
    default: {
      const item = getRecord(document.haulItems, recordId);
      const customerName = getCustomerName(document, getRecord(document.jobs, item.jobId));
      return {
        title: item.description,
        detail: joinDetails(ITEM_ENTRY_LABELS[type], customerName),
        openRecord: (navigation) => navigation.navigate('ItemDetail', { itemId: recordId }),
      };
    }
  }
}
