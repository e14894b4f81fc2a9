import { CustomerList } from '@/components/customers/CustomerList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getActiveCustomers } from '@/domain/customers/customer-lists';
import { useDocumentValue } from '@/hooks/useDocument';
import { useScreenRequest, useScreenResponse } from '@/hooks/useScreenResult';

export function CustomerPickerScreen() {
  const customers = useDocumentValue((document) => getActiveCustomers(document.customers));
  const requestResult = useScreenRequest();
  const { returnResult } = useScreenResponse('CustomerPicker');

  return (
    <Screen title="Choose customer">
      <CustomerList
        customers={customers}
        onSelect={returnResult}
        emptyState={
          <EmptyState
            icon="users"
            title="No customers yet"
            hint="Add one now. Your form will wait for you."
          />
        }
        renderControls={(query) => (
          <Button
            variant="secondary"
            icon="user-plus"
            label="New customer"
            onPress={() => requestResult('CustomerForm', { query }, returnResult)}
          />
        )}
      />
    </Screen>
  );
}
