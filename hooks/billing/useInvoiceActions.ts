import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { calculateInvoiceBalance } from '@/domain/billing/balances';
import { hasInvoicePayments } from '@/domain/billing/invoice-locks';
import {
  type InvoiceTransition,
  markInvoiceSent,
  markInvoiceUnsent,
  restoreInvoice,
  undoWriteOff,
  voidInvoice,
  writeOffInvoice,
} from '@/domain/billing/invoice-transitions';
import { getRecord } from '@/domain/records';
import type { Invoice } from '@/domain/schemas/invoice';
import { billingMessages } from '@/lib/error-messages/billing-messages';
import { createPaymentReminderMessage } from '@/lib/links/message-templates';

import { useContactActions } from '../contact/useContactActions';
import { useCommit } from '../useCommit';
import { useDocumentGetter } from '../useDocument';
import { useFeedback } from '../useFeedback';

export function useInvoiceActions(invoice: Invoice) {
  const { id: invoiceId, number } = invoice;
  const commit = useCommit();
  const getDocument = useDocumentGetter();
  const formatter = useFormatter();
  const today = useToday();
  const { dialogs } = useServices();
  const { runAction } = useFeedback();
  const { composeText } = useContactActions();

  function runTransition(
    rule: InvoiceTransition,
    successMessage: string,
    undoRule?: InvoiceTransition,
  ) {
    const onUndo = undoRule && (() => commit(undoRule, { invoiceId }));
    return runAction(() => commit(rule, { invoiceId }), { successMessage, onUndo });
  }

  async function requestVoid() {
    if (hasInvoicePayments(getDocument(), invoice)) {
      return dialogs.alert({
        title: `${number} can’t be voided`,
        message: billingMessages.invoiceHasPayments({}, formatter),
      });
    }
    const isConfirmed = await dialogs.confirm({
      title: `Void ${number}?`,
      message: 'It keeps its number and leaves your totals. You can restore it later.',
      confirmLabel: 'Void',
      isDestructive: true,
    });
    if (isConfirmed) await runTransition(voidInvoice, 'Invoice voided', restoreInvoice);
  }

  async function requestWriteOff() {
    const isConfirmed = await dialogs.confirm({
      title: `Write off ${formatter.formatAmount(calculateInvoiceBalance(getDocument(), invoice))}?`,
      message: 'It stops counting as owed and lowers this job’s profit. You can undo this later.',
      confirmLabel: 'Write off',
      isDestructive: true,
    });
    if (isConfirmed) await runTransition(writeOffInvoice, 'Balance written off', undoWriteOff);
  }

  function composeReminder() {
    const document = getDocument();
    const { body } = createPaymentReminderMessage(document, invoice, formatter, today);
    return composeText(getRecord(document.customers, invoice.customerId).phone, body);
  }

  return {
    requestVoid,
    requestWriteOff,
    composeReminder,
    markSent: () => runTransition(markInvoiceSent, 'Marked as sent', markInvoiceUnsent),
    markUnsent: () => runTransition(markInvoiceUnsent, 'Marked as not sent'),
    revertVoid: () => runTransition(restoreInvoice, 'Invoice restored'),
    revertWriteOff: () => runTransition(undoWriteOff, 'Write-off undone'),
  };
}
