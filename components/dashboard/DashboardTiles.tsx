import { Columns } from '@/components/ui/Columns';
import { StatTile } from '@/components/ui/StatTile';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import type { Dashboard } from '@/domain/dashboard';
import { useAppNavigation, useOpenTab } from '@/hooks/useAppNavigation';

export function DashboardTiles({ dashboard }: { dashboard: Dashboard }) {
  const { monthRevenue, outstandingBalance, overdueCount, todayPickupCount } = dashboard;
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { formatAmount } = useFormatter();
  const today = useToday();

  return (
    <>
      <Columns>
        <StatTile
          label="Revenue this month"
          value={formatAmount(monthRevenue)}
          onPress={() => navigation.navigate('Payments')}
        />
        <StatTile
          label="Outstanding"
          value={formatAmount(outstandingBalance)}
          onPress={() => openTab({ screen: 'Invoices', params: { filter: 'unpaid' } })}
        />
      </Columns>
      <Columns>
        <StatTile
          label="Overdue"
          value={String(overdueCount)}
          color={overdueCount > 0 ? 'danger' : 'foreground'}
          onPress={() => openTab({ screen: 'Invoices', params: { filter: 'overdue' } })}
        />
        <StatTile
          label="Today’s pickups"
          value={String(todayPickupCount)}
          onPress={() => openTab({ screen: 'Schedule', params: { date: today } })}
        />
      </Columns>
    </>
  );
}
