import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { JOB_STATUS_BADGES } from '@/components/jobs/job-status-badges';
import { mergeClasses } from '@/components/ui/class-names';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { useFormatter } from '@/context/FormatterProvider';
import { useTheme } from '@/context/ThemeProvider';
import { formatJobTime } from '@/domain/jobs/job-time';
import { getShortAddress } from '@/domain/jobs/short-address';
import type { Job } from '@/domain/schemas/job';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCustomerName } from '@/hooks/useRecord';

import { TIMELINE_MAX_FONT_SCALE } from './timeline-geometry';

const TEXT_LINE_HEIGHT = 16;
/** The block's vertical margin and padding together. */
const VERTICAL_INSET = 12;

interface TimelineJobBlockProps {
  job: Job;
  columnName: string;
  top: number;
  left: number;
  width: number;
  height: number;
  fontScale: number;
}

export const TimelineJobBlock = memo(function TimelineJobBlock({
  job,
  columnName,
  fontScale,
  ...frame
}: TimelineJobBlockProps) {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const customerName = useCustomerName(job.customerId);
  const { label: statusLabel, tone } = JOB_STATUS_BADGES[job.status];
  const { backgroundClass, color } = TONES[tone];
  const lineCount = Math.floor((frame.height - VERTICAL_INSET) / (TEXT_LINE_HEIGHT * fontScale));
  const textProps = { color, maxFontSizeMultiplier: TIMELINE_MAX_FONT_SCALE };

  return (
    <Pressable
      role="button"
      aria-label={`${customerName}, ${formatJobTime(job, formatter)}, ${columnName}, ${statusLabel}`}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      className="absolute px-0.5 py-px active:opacity-70"
      style={frame}
    >
      <View className={mergeClasses('flex-1 flex-row overflow-hidden rounded-lg', backgroundClass)}>
        <View className="w-[3px]" style={{ backgroundColor: colors[color] }} />
        <View className="flex-1 py-[5px] pl-1.5 pr-1">
          <Text variant="badge" numberOfLines={lineCount > 3 ? 2 : 1} {...textProps}>
            {customerName}
          </Text>
          {lineCount > 2 && job.address !== '' && (
            <Text variant="caption" numberOfLines={lineCount > 4 ? 2 : 1} {...textProps}>
              {getShortAddress(job.address)}
            </Text>
          )}
          <Text variant="caption" numberOfLines={1} {...textProps}>
            {statusLabel}
          </Text>
        </View>
      </View>
    </Pressable>
  );
});
