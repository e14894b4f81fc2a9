import { memo } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import type { BadgeProps } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { formatTruckDetail } from '@/domain/fleet/fleet-text';
import { getDueRenewals } from '@/domain/fleet/truck-renewals';
import { joinDetails } from '@/domain/formatter';
import type { CrewMember, Truck } from '@/domain/schemas/fleet';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const INACTIVE_BADGE: BadgeProps = { label: 'Inactive', tone: 'neutral' };
const RENEWAL_BADGE: BadgeProps = { label: 'Renewal due', tone: 'warning' };

export const TruckRow = memo(function TruckRow({ truck }: { truck: Truck }) {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const renewalBadge = getDueRenewals([truck], today).length > 0 ? RENEWAL_BADGE : undefined;

  return (
    <CardRow
      leading={<IconCircle icon="truck" tone={truck.active ? 'success' : 'neutral'} />}
      title={truck.name}
      detail={formatTruckDetail(truck, formatter)}
      badge={truck.active ? renewalBadge : INACTIVE_BADGE}
      onPress={() => navigation.navigate('TruckDetail', { truckId: truck.id })}
    />
  );
});

export const CrewMemberRow = memo(function CrewMemberRow({
  crewMember,
}: {
  crewMember: CrewMember;
}) {
  const navigation = useAppNavigation();
  const { id, name, role, phone, active } = crewMember;

  return (
    <CardRow
      leading={active ? <Avatar name={name} /> : <IconCircle icon="user" tone="neutral" />}
      title={name}
      detail={joinDetails(role, phone)}
      badge={active ? undefined : INACTIVE_BADGE}
      onPress={() => navigation.navigate('CrewMemberDetail', { crewMemberId: id })}
    />
  );
});
