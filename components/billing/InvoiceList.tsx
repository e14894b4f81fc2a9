import { EmptyState, NoMatchState } from '@/components/ui/EmptyState';
import { RecordList } from '@/components/ui/RecordList';
import { useToday } from '@/context/ClockProvider';
import { filterInvoices, type InvoiceFilter, searchInvoices } from '@/domain/billing/invoice-lists';
import { useDocumentValue } from '@/hooks/useDocument';

import { InvoiceListSummary } from './InvoiceListSummary';
import { InvoiceRow } from './InvoiceRow';

const EMPTY_STATES = {
  unpaid: {
    icon: 'check-circle',
    title: 'All paid up',
    hint: 'Nobody owes you anything right now.',
  },
  overdue: {
    icon: 'check-circle',
    title: 'Nothing is overdue',
    hint: 'An invoice shows up here the day after it’s due.',
  },
  paid: {
    icon: 'dollar-sign',
    title: 'No paid invoices yet',
    hint: 'An invoice shows up here once it’s paid in full.',
  },
  all: {
    icon: 'file-text',
    title: 'No invoices yet',
    hint: 'Complete a job, then invoice it in one tap.',
  },
} as const;

interface InvoiceListProps {
  filter: InvoiceFilter;
  query: string;
  onAdd: () => void;
  onShowAll: () => void;
  onClearQuery: () => void;
}

export function InvoiceList({ filter, query, onAdd, onShowAll, onClearQuery }: InvoiceListProps) {
  const today = useToday();
  const invoices = useDocumentValue((document) => document.invoices);
  const customers = useDocumentValue((document) => document.customers);
  const shownInvoices = searchInvoices(filterInvoices(invoices, filter, today), customers, query);

  function renderEmptyState() {
    if (query === '' || invoices.length === 0) {
      const content = EMPTY_STATES[invoices.length === 0 ? 'all' : filter];
      return (
        <EmptyState
          {...content}
          action={{ label: 'Create an invoice', icon: 'plus', onPress: onAdd }}
        />
      );
    }
    return filter === 'all' ? (
      <NoMatchState
        hint={`No invoices match “${query}”.`}
        clearLabel="Clear search"
        onClear={onClearQuery}
      />
    ) : (
      <NoMatchState
        hint={`No ${filter} invoices match “${query}”.`}
        clearLabel="Search all invoices"
        onClear={onShowAll}
      />
    );
  }

  return (
    <RecordList
      // Remounting resets the scroll position.
      key={filter}
      data={shownInvoices}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <InvoiceRow invoice={item} />}
      ListHeaderComponent={
        shownInvoices.length > 0 ? (
          <InvoiceListSummary invoices={shownInvoices} filter={filter} />
        ) : null
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
}
