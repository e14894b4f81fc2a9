import { DividedRows } from '@/components/ui/Divider';
import type { Ledger } from '@/domain/billing/ledger';
import { listLedgerEntries } from '@/domain/billing/payment-lists';

import { PaymentRow } from './PaymentRow';

export function LedgerRows({ ledger }: { ledger: Ledger }) {
  return (
    <DividedRows>
      {listLedgerEntries(ledger).map((entry) => (
        <PaymentRow key={entry.id} entry={entry} variant="inline" />
      ))}
    </DividedRows>
  );
}
