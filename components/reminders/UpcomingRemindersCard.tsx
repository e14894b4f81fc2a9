import { DividedRows } from '@/components/ui/Divider';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import { useCurrentMinute, useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { toDateTimeString, toInstant } from '@/domain/dates';
import { planReminders } from '@/domain/reminder-plan';
import { parseReminderId } from '@/domain/reminders/reminder-id';
import { useOpenReminder } from '@/hooks/reminders/useOpenReminder';
import { useReminderPermission } from '@/hooks/reminders/useReminderPermission';
import { useDocument } from '@/hooks/useDocument';

const VISIBLE_REMINDER_COUNT = 3;

export function UpcomingRemindersCard() {
  const formatter = useFormatter();
  const today = useToday();
  const openReminder = useOpenReminder();
  const plan = planReminders(useDocument(), toInstant(useCurrentMinute()), formatter);
  if (useReminderPermission() !== 'granted') return null;

  function formatFireTime(fireAt: Date) {
    const dateTime = toDateTimeString(fireAt);
    return `${formatter.formatRelativeDate(dateTime, today)} at ${formatter.formatTime(dateTime)}`;
  }

  return (
    <SectionCard title="Coming up">
      {plan.length === 0 && (
        <Text color="muted">Book a job or create an invoice, and its reminder shows here.</Text>
      )}
      <DividedRows>
        {plan.slice(0, VISIBLE_REMINDER_COUNT).map(({ id, title, fireAt }) => (
          <Row
            key={id}
            title={title}
            detail={formatFireTime(fireAt)}
            leading={
              <IconCircle icon={parseReminderId(id)?.kind === 'pickup' ? 'truck' : 'file-text'} />
            }
            onPress={() => openReminder(id)}
          />
        ))}
      </DividedRows>
    </SectionCard>
  );
}
