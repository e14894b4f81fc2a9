import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { TruckIllustration } from '@/components/ui/TruckIllustration';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function FirstCustomerCard() {
  const navigation = useAppNavigation();
  return (
    <Card>
      <EmptyState
        illustration={<TruckIllustration />}
        title="Ready for your first load"
        hint="Every quote and job starts with a customer."
        action={{
          label: 'Add your first customer',
          icon: 'user-plus',
          onPress: () => navigation.navigate('CustomerForm', {}),
        }}
      />
    </Card>
  );
}
