import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { MonthButton } from '@/components/schedule/MonthButton';
import { ScheduleContent } from '@/components/schedule/ScheduleContent';
import { ScheduleFilterChips } from '@/components/schedule/ScheduleFilterChips';
import { TodayButton } from '@/components/schedule/TodayButton';
import { TruckScheduleButton } from '@/components/schedule/TruckScheduleButton';
import { WeekStrip } from '@/components/schedule/WeekStrip';
import { AddButton } from '@/components/ui/AddButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useServices } from '@/context/services-context';
import { formatCount } from '@/domain/formatter';
import { isJobBooked } from '@/domain/jobs/job-status';
import { getScheduleWeek, NO_SCHEDULE_FILTER } from '@/domain/schedule/schedule-jobs';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';

const PERIOD_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

/** The button that leaves each day view. */
const DAY_VIEW_BUTTONS = {
  timeline: { icon: 'list', accessibilityLabel: 'Show list' },
  dayList: { icon: 'columns', accessibilityLabel: 'Show day board' },
} as const;

export function ScheduleScreen({ route }: TabScreenProps<'Schedule'>) {
  const navigation = useAppNavigation();
  const tabNavigation = useNavigation<NavigationProp<TabParamList, 'Schedule'>>();
  const { firstWeekday } = useServices().region;
  const today = useToday();
  const jobs = useDocumentValue((document) => document.jobs);
  const [period, setPeriod] = useState<'day' | 'week'>('day');
  const [dayView, setDayView] = useState<'timeline' | 'dayList'>('timeline');
  const [filter, setFilter] = useState(NO_SCHEDULE_FILTER);

  const date = route.params?.date ?? today;
  const week = getScheduleWeek(jobs, { date, firstWeekday, filter });
  const dayJobs = week.days.find((day) => day.date === date)?.jobs ?? [];
  const view = period === 'week' ? 'weekList' : dayView;

  const selectDate = (nextDate: string) =>
    tabNavigation.setParams({ date: nextDate === today ? undefined : nextDate });
  const toggleDayView = () => setDayView(dayView === 'timeline' ? 'dayList' : 'timeline');
  const addJob = () =>
    navigation.navigate('JobForm', { date, truckId: filter.truckId ?? undefined });

  const headerActions = (
    <>
      {date !== today && <TodayButton onPress={() => selectDate(today)} />}
      <TruckScheduleButton date={date} truckId={filter.truckId} />
    </>
  );

  return (
    <Screen isTab title="Schedule" headerActions={headerActions}>
      <View className="flex-row items-center justify-between gap-2 px-5 pb-2 pt-3">
        <MonthButton date={date} onSelectDate={selectDate} />
        <SegmentedControl
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
          className="min-w-28"
        />
      </View>
      <WeekStrip days={week.days} selectedDate={date} onSelectDate={selectDate} />
      <View className="flex-row gap-2 py-2.5 pl-5 pr-2.5">
        <ScheduleFilterChips filter={filter} onChange={setFilter} />
        <View className="ml-auto justify-center">
          {period === 'day' ? (
            <IconButton color="muted" {...DAY_VIEW_BUTTONS[dayView]} onPress={toggleDayView} />
          ) : (
            <Text variant="detail" className="pr-2.5">
              {formatCount(week.jobs.filter(isJobBooked).length, 'job')}
            </Text>
          )}
        </View>
      </View>
      <ScheduleContent
        // Remounting resets the scroll position.
        key={[view, date, filter.truckId, filter.crewMemberId].join()}
        view={view}
        date={date}
        jobs={period === 'week' ? week.jobs : dayJobs}
        filter={filter}
        onClearFilter={() => setFilter(NO_SCHEDULE_FILTER)}
        onAddJob={addJob}
      />
      <AddButton accessibilityLabel="New job" onPress={addJob} />
    </Screen>
  );
}
