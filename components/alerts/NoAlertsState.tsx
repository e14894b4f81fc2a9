import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function NoAlertsState() {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="check"
      title="You’re all caught up"
      hint="Nothing here needs your attention."
      action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
    />
  );
}
