import { View } from 'react-native';

import { AlertsButton } from '@/components/alerts/AlertsButton';
import { AlertsCard } from '@/components/alerts/AlertsCard';
import { DashboardTiles } from '@/components/dashboard/DashboardTiles';
import { FirstCustomerCard } from '@/components/dashboard/FirstCustomerCard';
import { RevenueCard } from '@/components/dashboard/RevenueCard';
import { ShortcutGrid } from '@/components/dashboard/ShortcutGrid';
import { UpcomingJobsCard } from '@/components/dashboard/UpcomingJobsCard';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { calculateDashboard } from '@/domain/dashboard';
import { toInstant } from '@/domain/dates';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocument } from '@/hooks/useDocument';

export function DashboardScreen() {
  const navigation = useAppNavigation();
  const document = useDocument();
  const today = useToday();
  const { formatLongDate } = useFormatter();
  const dashboard = calculateDashboard(document, toInstant(today));

  return (
    <ScrollScreen isTab title="Clearload" headerActions={<AlertsButton />}>
      <View>
        <Text variant="title" role="heading" numberOfLines={2}>
          {document.profile.name}
        </Text>
        <Text variant="detail">{formatLongDate(today)}</Text>
      </View>
      <ReminderBanner />
      <DashboardTiles dashboard={dashboard} />
      {document.customers.length === 0 ? (
        <FirstCustomerCard />
      ) : (
        <>
          <Columns>
            <Button
              icon="plus"
              label="New job"
              onPress={() => navigation.navigate('JobForm', {})}
            />
            <Button
              icon="plus"
              label="New quote"
              variant="secondary"
              onPress={() => navigation.navigate('QuoteEditor', {})}
            />
          </Columns>
          <UpcomingJobsCard />
          <RevenueCard revenueByMonth={dashboard.revenueByMonth} />
        </>
      )}
      <AlertsCard />
      <ShortcutGrid />
    </ScrollScreen>
  );
}
