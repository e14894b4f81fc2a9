import { View } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { FieldFrame } from '@/components/ui/fields/FieldFrame';
import { SelectBox } from '@/components/ui/fields/SelectBox';
import { IconButton } from '@/components/ui/IconButton';
import type { Option } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useDateTimePicker } from '@/components/ui/useDateTimePicker';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import {
  changePeriodEnd,
  changePeriodKind,
  formatPeriod,
  type Period,
  type PeriodKind,
  shiftPeriod,
} from '@/domain/reports/period';

const KIND_OPTIONS: Option<PeriodKind>[] = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  { value: 'custom', label: 'Custom' },
];

const RANGE_ENDS = [
  { end: 'from', label: 'From' },
  { end: 'to', label: 'To' },
] as const;

interface PeriodSelectorProps {
  period: Period;
  onChange: (period: Period) => void;
}

function CustomRangeFields({ period, onChange }: PeriodSelectorProps) {
  const { formatShortDate } = useFormatter();
  const { pickDate } = useDateTimePicker();
  const today = useToday();

  return (
    <Columns>
      {RANGE_ENDS.map(({ end, label }) => (
        <FieldFrame key={end} label={label}>
          <SelectBox
            label={label}
            text={formatShortDate(period.range[end], today)}
            icon="calendar"
            hasChevron={false}
            onPress={() =>
              pickDate({
                title: label,
                value: period.range[end],
                onPick: (date) => onChange(changePeriodEnd(period, end, date)),
              })
            }
          />
        </FieldFrame>
      ))}
    </Columns>
  );
}

function PeriodStepper({ period, onChange }: PeriodSelectorProps) {
  const formatter = useFormatter();
  return (
    <View className="-my-2 flex-row items-center">
      <IconButton
        icon="chevron-left"
        color="link"
        accessibilityLabel={`Previous ${period.kind}`}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <Text variant="row" accessibilityLiveRegion="polite" className="flex-1 text-center">
        {formatPeriod(period, formatter)}
      </Text>
      <IconButton
        icon="chevron-right"
        color="link"
        accessibilityLabel={`Next ${period.kind}`}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}

export function PeriodSelector({ period, onChange }: PeriodSelectorProps) {
  const today = useToday();
  const RangeControl = period.kind === 'custom' ? CustomRangeFields : PeriodStepper;
  return (
    <View className="gap-3">
      <SegmentedControl
        options={KIND_OPTIONS}
        value={period.kind}
        onChange={(kind) => onChange(changePeriodKind(period, kind, today))}
      />
      <RangeControl period={period} onChange={onChange} />
    </View>
  );
}
