import { ItemJobList } from '@/components/items/ItemJobList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/context/ClockProvider';
import { getHauledJobs } from '@/domain/items/item-log';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';

export function ItemJobPickerScreen() {
  const navigation = useAppNavigation();
  const jobs = useDocumentValue((document) => document.jobs);
  const today = useToday();
  const addJob = () => navigation.navigate('JobForm', { date: today });

  return (
    <Screen title="Choose a job">
      <ItemJobList
        jobs={getHauledJobs(jobs, today)}
        emptyState={
          <EmptyState
            icon="truck"
            title="No pickups yet"
            hint="Items come from today’s or earlier jobs."
            action={{ label: 'Book a job', icon: 'plus', onPress: addJob }}
          />
        }
      />
    </Screen>
  );
}
