import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/domain/formatter';
import { stepJobDuration } from '@/domain/jobs/job-duration';
import type { Job } from '@/domain/schemas/job';
import { useCommit } from '@/hooks/useCommit';
import { useFeedback } from '@/hooks/useFeedback';

/** Corrects the estimate of a completed job, which the reports count as crew hours. */
export function JobDurationCard({ job }: { job: Job }) {
  const commit = useCommit();
  const { runAction } = useFeedback();

  // The promise is not returned, because a busy button would ignore a quick second press.
  function stepDuration(direction: 1 | -1) {
    void runAction(() => commit(stepJobDuration, { jobId: job.id, direction }));
  }

  return (
    <Card className="flex-row items-center py-3">
      <View className="flex-1 gap-0.5">
        <Text variant="detail">Time on site</Text>
        <Text variant="section" accessibilityLiveRegion="polite">
          {formatDuration(job.durationMin)}
        </Text>
      </View>
      <IconButton
        icon="minus"
        color="success"
        accessibilityLabel="Less time on site"
        className="bg-success-tint"
        onPress={() => stepDuration(-1)}
      />
      <IconButton
        icon="plus"
        color="success"
        accessibilityLabel="More time on site"
        className="bg-success-tint"
        onPress={() => stepDuration(1)}
      />
    </Card>
  );
}
