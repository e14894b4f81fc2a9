import { Pressable, View } from 'react-native';

import { ContactButtons } from '@/components/contact/ContactButtons';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { getRecord } from '@/domain/records';
import type { Job } from '@/domain/schemas/job';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocument } from '@/hooks/useDocument';
import { getJobMessages } from '@/lib/links/message-templates';

import { JobDetailLines } from './JobDetailLines';

export function JobSummaryCard({ job }: { job: Job }) {
  const navigation = useAppNavigation();
  const document = useDocument();
  const messages = getJobMessages(document, job, useFormatter(), useToday());
  const customer = getRecord(document.customers, job.customerId);

  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => navigation.push('CustomerDetail', { customerId: customer.id })}
        className="min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="header">{customer.name}</Text>
          <Text color="muted">{job.address || 'No pickup address'}</Text>
        </View>
        <Icon name="chevron-right" color="muted" />
      </Pressable>
      <ContactButtons phone={customer.phone} address={job.address} messages={messages} />
      <Divider />
      <JobDetailLines job={job} />
    </Card>
  );
}
