import { useState } from 'react';

import { PaymentMonthHeader } from '@/components/billing/PaymentMonthHeader';
import { PaymentRow } from '@/components/billing/PaymentRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { groupLedgerByMonth, listLedgerEntries } from '@/domain/billing/payment-lists';
import { useOpenTab } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';

/** Months are sorted as the list reaches them, so opening it never sorts every payment. */
const MONTHS_PER_PAGE = 3;

export function PaymentsScreen() {
  const openTab = useOpenTab();
  const payments = useDocumentValue((document) => document.payments);
  const refunds = useDocumentValue((document) => document.refunds);
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const ledgers = groupLedgerByMonth({ payments, refunds });
  const items = ledgers
    .slice(0, monthCount)
    .flatMap((ledger) => [ledger, ...listLedgerEntries(ledger)]);

  return (
    <Screen title="Payments">
      <RecordList
        data={items}
        keyExtractor={(item) => ('month' in item ? item.month : item.id)}
        getItemType={(item) => ('month' in item ? 'month' : 'entry')}
        renderItem={({ item }) =>
          'month' in item ? <PaymentMonthHeader ledger={item} /> : <PaymentRow entry={item} />
        }
        onEndReached={() =>
          monthCount < ledgers.length && setMonthCount(monthCount + MONTHS_PER_PAGE)
        }
        ListEmptyComponent={
          <EmptyState
            icon="dollar-sign"
            title="No payments yet"
            hint="Record a payment on an invoice and it shows up here."
            action={{
              label: 'Open unpaid invoices',
              onPress: () => openTab({ screen: 'Invoices', params: { filter: 'unpaid' } }),
            }}
          />
        }
      />
    </Screen>
  );
}
