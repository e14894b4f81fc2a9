import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { JobsByDateList } from '@/components/schedule/JobsByDateList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuButton, type MenuItem } from '@/components/ui/Menu';
import { RecordHeading } from '@/components/ui/RecordHeading';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import type { Resource, ResourceCollection } from '@/domain/fleet/resources';
import { getUpcomingJobs } from '@/domain/schedule/active-jobs';
import { filterJobs, NO_SCHEDULE_FILTER } from '@/domain/schedule/schedule-jobs';
import { useResourceActivation } from '@/hooks/fleet/useResourceActivation';
import { useDocumentValue } from '@/hooks/useDocument';

const KINDS = {
  trucks: { title: 'Truck', editLabel: 'Edit truck', filterKey: 'truckId' },
  crewMembers: { title: 'Crew member', editLabel: 'Edit crew member', filterKey: 'crewMemberId' },
} as const;

interface ResourceDetailProps extends PropsWithChildren {
  collection: ResourceCollection;
  resource: Resource;
  leading: ReactNode;
  detail: string;
  onEdit: () => void;
}

/** The screen of one truck or crew member. children follow the name in the summary card. */
export function ResourceDetail({
  collection,
  resource,
  leading,
  detail,
  onEdit,
  children,
}: ResourceDetailProps) {
  const { title, editLabel, filterKey } = KINDS[collection];
  const today = useToday();
  const jobs = useDocumentValue((document) => document.jobs);
  const upcomingJobs = filterJobs(getUpcomingJobs(jobs, today), {
    ...NO_SCHEDULE_FILTER,
    [filterKey]: resource.id,
  });
  const { deactivateResource, reactivateResource } = useResourceActivation(collection, resource);

  const activationItem: MenuItem = resource.active
    ? {
        label: 'Deactivate',
        detail: 'Stays on past jobs, and can’t be picked for new ones',
        icon: 'slash',
        isDestructive: true,
        onPress: () => deactivateResource(upcomingJobs),
      }
    : { label: 'Reactivate', icon: 'rotate-ccw', onPress: reactivateResource };

  const header = (
    <View className="gap-3">
      {!resource.active && (
        <Banner
          tone="neutral"
          icon="slash"
          title="Inactive"
          detail="Can’t be picked for new jobs."
          action={{ label: 'Reactivate', onPress: reactivateResource }}
        />
      )}
      <Card>
        <RecordHeading leading={leading} name={resource.name} details={[detail]} />
        {children}
      </Card>
      <Text variant="section" role="heading" className="pt-2">
        Upcoming jobs
      </Text>
    </View>
  );

  return (
    <Screen
      title={title}
      headerActions={<MenuButton title={resource.name} items={[activationItem]} />}
      footer={<Button icon="edit-2" label={editLabel} onPress={onEdit} />}
    >
      <JobsByDateList
        jobs={upcomingJobs}
        header={header}
        emptyState={<Text color="muted">Nothing booked from today on.</Text>}
      />
    </Screen>
  );
}
