import { UninvoicedJobCard } from '@/components/billing/UninvoicedJobCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getUninvoicedJobs } from '@/domain/billing/invoice-lists';
import { formatCount } from '@/domain/formatter';
import { useAppNavigation, useOpenTab } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';
import { Button } from '@/components/ui/Button';

export function UninvoicedJobsScreen() {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const jobs = useDocumentValue((document) => getUninvoicedJobs(document.jobs));

  return (
    <Screen title="New invoice">
      <RecordList
        data={jobs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <UninvoicedJobCard job={item} />}
        ListHeaderComponent={
          jobs.length > 0 ? (
            <Text variant="detail">{`${formatCount(jobs.length, 'completed job')} with no invoice yet`}</Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="check-circle"
            title="No jobs to invoice"
            hint="Complete a job and it shows up here."
            action={{
              label: 'New job',
              icon: 'plus',
              onPress: () => navigation.navigate('JobForm', {}),
            }}
          >
            <Button
              variant="link"
              size="small"
              label="Open the schedule"
              onPress={() => openTab({ screen: 'Schedule' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
