import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { joinDetails } from '@/domain/formatter';
import { formatJobStart } from '@/domain/jobs/job-time';
import type { Job } from '@/domain/schemas/job';
import { useCustomerName } from '@/hooks/useRecord';

interface DisposalJobRowProps {
  job: Job;
  isSelected: boolean;
  onToggle: () => void;
}

export function DisposalJobRow({ job, isSelected, onToggle }: DisposalJobRowProps) {
  const formatter = useFormatter();
  const today = useToday();
  const customerName = useCustomerName(job.customerId);
  const startText = formatJobStart(job, today, formatter);

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${customerName}, ${startText}`}
      onPress={onToggle}
      className="active:opacity-60"
    >
      <Row
        leading={
          <Icon
            name={isSelected ? 'check-square' : 'square'}
            color={isSelected ? 'link' : 'muted'}
            size={24}
          />
        }
        title={customerName}
        detail={joinDetails(startText, job.lines[0]?.description)}
      />
    </Pressable>
  );
}
