import { type PropsWithChildren, useEffect, useState } from 'react';

import { getDatePart, toDateTimeString } from '@/domain/dates';

import { createRequiredContext } from './required-context';
import { useServices } from './services-context';

const [TodayContext, useToday] = createRequiredContext<string>('TodayContext');
const [MinuteContext, useCurrentMinute] = createRequiredContext<string>('MinuteContext');

/** useToday returns `YYYY-MM-DD`, and useCurrentMinute returns `YYYY-MM-DDTHH:mm`. */
export { useCurrentMinute, useToday };

export function ClockProvider({ children }: PropsWithChildren) {
  const { clock, lifecycle } = useServices();
  const [currentMinute, setCurrentMinute] = useState(() => toDateTimeString(clock.getNow()));

  useEffect(() => {
    const readClock = () => setCurrentMinute(toDateTimeString(clock.getNow()));
    const unsubscribers = [clock.subscribeToMinutes(readClock), lifecycle.subscribe(readClock)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [clock, lifecycle]);

  return (
    <TodayContext value={getDatePart(currentMinute)}>
      <MinuteContext value={currentMinute}>{children}</MinuteContext>
    </TodayContext>
  );
}
