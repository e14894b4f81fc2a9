import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/Screen';
import { formatCount } from '@/domain/formatter';
import { useOpenTab } from '@/hooks/useAppNavigation';

import { IMPORT_TITLE } from './import-labels';

interface ImportDoneStepProps {
  customerIds: string[];
  onUndo: (customerIds: string[]) => unknown;
}

export function ImportDoneStep({ customerIds, onUndo }: ImportDoneStepProps) {
  const openTab = useOpenTab();
  return (
    <ScrollScreen
      title={IMPORT_TITLE}
      footer={<Button label="View customers" onPress={() => openTab({ screen: 'Customers' })} />}
    >
      <EmptyState
        icon="check"
        title={`${formatCount(customerIds.length, 'customer')} added`}
        hint="They’re ready for quotes and jobs. Wrong file? You can undo the import before you leave this screen."
        action={{
          label: 'Undo import',
          icon: 'rotate-ccw',
          variant: 'secondary',
          onPress: () => onUndo(customerIds),
        }}
      />
    </ScrollScreen>
  );
}
