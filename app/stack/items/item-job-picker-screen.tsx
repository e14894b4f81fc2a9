import { ItemJobRow } from '@/components/items/ItemJobRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchList } from '@/components/ui/SearchList';
import { useToday } from '@/context/ClockProvider';
import { getHauledJobs, searchJobsByCustomer } from '@/domain/items/item-log';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';

export function ItemJobPickerScreen() {
  const navigation = useAppNavigation();
  const jobs = useDocumentValue((document) => document.jobs);
  const customers = useDocumentValue((document) => document.customers);
  const today = useToday();
  const hauledJobs = getHauledJobs(jobs, today);
  const addJob = () => navigation.navigate('JobForm', { date: today });

  return (
    <Screen title="Choose a job">
      {hauledJobs.length === 0 ? (
        <EmptyState
          icon="truck"
          title="No pickups yet"
          hint="Items come from today’s or earlier jobs."
          action={{ label: 'Book a job', icon: 'plus', onPress: addJob }}
        />
      ) : (
        <SearchList
          searchLabel="Search by customer"
          recordsName="jobs"
          searchRecords={(query) => searchJobsByCustomer(hauledJobs, customers, query)}
          renderRow={(job) => <ItemJobRow job={job} />}
        />
      )}
    </Screen>
  );
}
