import { getCyclicItem } from './random';

export interface JobSlot {
  dayOffset: number;
  truckIndex: number;
  time: string;
  durationMin: number;
}

const MIN_TRUCK_COUNT = 3;
const MAX_HISTORY_DAY_COUNT = 5 * 365;
const UPCOMING_DAY_COUNT = 12;

/** The start time and duration of a truck's successive jobs on one day. They never overlap. */
const TIMETABLES = [
  [
    { time: '08:00', durationMin: 90 },
    { time: '10:30', durationMin: 120 },
    { time: '13:00', durationMin: 90 },
  ],
  [
    { time: '08:30', durationMin: 180 },
    { time: '12:30', durationMin: 60 },
    { time: '14:30', durationMin: 120 },
  ],
  [
    { time: '11:00', durationMin: 60 },
    { time: '12:30', durationMin: 60 },
    { time: '15:00', durationMin: 90 },
  ],
];

/** 150 jobs span seven months on three trucks, and 15,000 span five years on six. */
export function calculateFleetScale(jobCount: number) {
  const historyDayCount = Math.min(
    MAX_HISTORY_DAY_COUNT,
    Math.max(1, Math.round(210 * (jobCount / 150) ** 0.47)),
  );
  const truckCount = Math.max(MIN_TRUCK_COUNT, Math.ceil(jobCount / historyDayCount / 1.5));
  return { historyDayCount, truckCount };
}

/** Distributes jobCount jobs evenly over dayCount days, and assigns the trucks round-robin. */
function distributeSlots(
  jobCount: number,
  { firstDayOffset, dayCount }: { firstDayOffset: number; dayCount: number },
  truckCount: number,
): JobSlot[] {
  return Array.from({ length: jobCount }, (_, jobIndex) => {
    const dayIndex = Math.floor((jobIndex * dayCount) / jobCount);
    const indexInDay = jobIndex - Math.ceil((dayIndex * jobCount) / dayCount);
    const truckIndex = (dayIndex + indexInDay) % truckCount;
    const timetable = getCyclicItem(TIMETABLES, truckIndex);
    return {
      dayOffset: firstDayOffset + dayIndex,
      truckIndex,
      ...getCyclicItem(timetable, Math.floor(indexInDay / truckCount)),
    };
  });
}

/** Returns jobCount slots in date order: the history, a busy day today, then upcoming jobs. */
export function createJobSlots(jobCount: number): JobSlot[] {
  const { historyDayCount, truckCount } = calculateFleetScale(jobCount);
  const todayCount = Math.min(truckCount * 2 + 1, Math.ceil(jobCount / 4));
  const upcomingCount = Math.min(truckCount * truckCount + 3, Math.floor(jobCount / 5));
  const history = { firstDayOffset: -historyDayCount, dayCount: historyDayCount };

  return [
    ...distributeSlots(jobCount - todayCount - upcomingCount, history, truckCount),
    ...distributeSlots(todayCount, { firstDayOffset: 0, dayCount: 1 }, truckCount),
    ...distributeSlots(
      upcomingCount,
      { firstDayOffset: 1, dayCount: UPCOMING_DAY_COUNT },
      truckCount,
    ),
  ];
}
