import { JobRow } from '@/components/jobs/JobRow';
import { DividedRows } from '@/components/ui/Divider';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { getNextJobs } from '@/domain/dashboard';
import { useOpenTab } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';

export function UpcomingJobsCard() {
  const openTab = useOpenTab();
  const today = useToday();
  const jobs = useDocumentValue((document) => document.jobs);
  const nextJobs = getNextJobs(jobs, today);
  const openSchedule = () => openTab({ screen: 'Schedule', params: { date: today } });

  return (
    <SectionCard
      title="Up next"
      action={{ label: 'See all', accessibilityLabel: 'See all jobs', onPress: openSchedule }}
    >
      {nextJobs.length === 0 ? (
        <Text color="muted">No pickups are booked.</Text>
      ) : (
        <DividedRows>
          {nextJobs.map((job) => (
            <JobRow key={job.id} job={job} variant="upcoming" isCard={false} />
          ))}
        </DividedRows>
      )}
    </SectionCard>
  );
}
