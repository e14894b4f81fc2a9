import { useAppNavigation } from '@/hooks/useAppNavigation';

import { EmptyState } from './EmptyState';
import { ScrollScreen } from './Screen';

/** recordName is the user's word for the record, capitalized, such as `Invoice`. */
export function MissingRecordScreen({ recordName }: { recordName: string }) {
  const navigation = useAppNavigation();
  return (
    <ScrollScreen title={recordName}>
      <EmptyState
        icon="help-circle"
        title={`This ${recordName.toLowerCase()} is no longer here`}
        hint="It was deleted, or replaced when a backup was restored."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </ScrollScreen>
  );
}
