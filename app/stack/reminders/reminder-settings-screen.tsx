import { REMINDER_LEAD_OPTIONS } from '@/components/reminders/reminder-lead-options';
import { ReminderPermissionCard } from '@/components/reminders/ReminderPermissionCard';
import { UpcomingRemindersCard } from '@/components/reminders/UpcomingRemindersCard';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { QuantityField } from '@/components/ui/fields/QuantityField';
import { FormScreen } from '@/components/ui/FormScreen';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { OVERDUE_REMINDER_TIME } from '@/domain/reminders/reminder-times';
import { useProfileForm } from '@/hooks/profile/useProfileForm';

export function ReminderSettingsScreen() {
  const { form, saveProfile } = useProfileForm();
  const overdueTime = useFormatter().formatTime(`${useToday()}T${OVERDUE_REMINDER_TIME}`);

  return (
    <FormScreen
      form={form}
      title="Reminders"
      footer={<Button label="Save" onPress={saveProfile} />}
    >
      <ReminderPermissionCard />
      <ChoiceField
        control={form.control}
        name="defaultReminderLeadMin"
        label="Pickup reminder"
        hint="New jobs start with this. You can change it on each job."
        options={REMINDER_LEAD_OPTIONS}
      />
      <QuantityField
        control={form.control}
        name="overdueReminderDays"
        label="Overdue reminder"
        hint={`Arrives at ${overdueTime} for each invoice that is still unpaid.`}
        suffix="days after due"
        decimalCount={0}
      />
      <UpcomingRemindersCard />
    </FormScreen>
  );
}
