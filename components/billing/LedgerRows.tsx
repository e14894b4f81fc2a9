import { DividedRows } from '@/components/ui/Divider';
import { listLedgerEntries } from '@/domain/billing/payment-lists';
import type { Ledger } from '@/domain/billing/payment-targets';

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
