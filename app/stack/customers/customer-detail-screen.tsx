import { useState } from 'react';
import { View } from 'react-native';

import { CustomerHistoryRow } from '@/components/customers/CustomerHistoryRow';
import { CustomerSummary } from '@/components/customers/CustomerSummary';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { MenuButton, type MenuItems } from '@/components/ui/Menu';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { calculateCustomerBalance } from '@/domain/billing/balances';
import {
  type HistoryEntry,
  type HistoryKind,
  listCustomerHistory,
} from '@/domain/customers/customer-history';
import type { Customer } from '@/domain/schemas/customer';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocument } from '@/hooks/useDocument';
import { useRecord } from '@/hooks/useRecord';

const HISTORY_OPTIONS = [
  { value: 'jobs', label: 'Jobs' },
  { value: 'payments', label: 'Payments' },
  { value: 'invoices', label: 'Invoices' },
  { value: 'quotes', label: 'Quotes' },
] as const;

function CustomerDetail({ customer }: { customer: Customer }) {
  const { id: customerId, archived } = customer;
  const navigation = useAppNavigation();
  const document = useDocument();
  const { toggleArchived, requestDeletion } = useCustomerActions(customer);
  const [historyKind, setHistoryKind] = useState<HistoryKind>('jobs');
  const hasBalance = calculateCustomerBalance(document, customerId) > 0;

  const menuItems: MenuItems = [
    {
      label: 'Edit',
      icon: 'edit-2',
      onPress: () => navigation.push('CustomerForm', { customerId }),
    },
    {
      label: 'Statement',
      icon: 'file-text',
      onPress: () => navigation.push('Statement', { customerId }),
    },
    !archived && { label: 'Archive', icon: 'archive', onPress: toggleArchived },
    { label: 'Delete', icon: 'trash-2', isDestructive: true, onPress: requestDeletion },
  ];
  const footer = archived ? (
    <Button icon="rotate-ccw" label="Restore customer" onPress={toggleArchived} />
  ) : (
    <Columns>
      <Button
        variant="secondary"
        label="New quote"
        onPress={() => navigation.push('QuoteEditor', { customerId })}
      />
      <Button label="New job" onPress={() => navigation.push('JobForm', { customerId })} />
    </Columns>
  );
  const header = (
    <View className="gap-3">
      {archived && <Banner tone="neutral" icon="archive" title="This customer is archived" />}
      <CustomerSummary customer={customer} onShowHistory={setHistoryKind} />
      {hasBalance && (
        <Button
          variant="secondary"
          size="small"
          icon="dollar-sign"
          label="Record payment"
          onPress={() => navigation.push('BatchPaymentForm', { customerId })}
        />
      )}
      <SegmentedControl options={HISTORY_OPTIONS} value={historyKind} onChange={setHistoryKind} />
    </View>
  );

  return (
    <Screen
      title="Customer"
      headerActions={<MenuButton title={customer.name} items={menuItems} />}
      footer={footer}
    >
      <RecordList<HistoryEntry>
        data={listCustomerHistory(document, customerId, historyKind)}
        keyExtractor={({ record }) => record.id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <CustomerHistoryRow entry={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text color="muted" className="py-8 text-center">
            No {historyKind} yet for this customer.
          </Text>
        }
      />
    </Screen>
  );
}

export function CustomerDetailScreen({ route }: StackScreenProps<'CustomerDetail'>) {
  const customer = useRecord('customers', route.params.customerId);
  if (!customer) return <MissingRecordScreen recordName="Customer" />;
  return <CustomerDetail customer={customer} />;
}
