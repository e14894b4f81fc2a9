import { ResourceDetail } from '@/components/fleet/ResourceDetail';
import { Banner } from '@/components/ui/Banner';
import { IconCircle } from '@/components/ui/IconCircle';
import { IconLine } from '@/components/ui/IconLine';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { formatRenewal, formatTruckDetail } from '@/domain/fleet/fleet-text';
import { getDueRenewals, getRenewals } from '@/domain/fleet/truck-renewals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useRecord';

const RENEWAL_ICONS = { registration: 'file-text', insurance: 'shield' } as const;

export function TruckDetailScreen({ route }: StackScreenProps<'TruckDetail'>) {
  const { truckId } = route.params;
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const truck = useRecord('trucks', truckId);
  if (!truck) return <MissingRecordScreen recordName="Truck" />;

  const dueKinds = getDueRenewals([truck], today).map(({ kind }) => kind);

  return (
    <ResourceDetail
      collection="trucks"
      resource={truck}
      leading={<IconCircle icon="truck" size={56} />}
      detail={formatTruckDetail(truck, formatter)}
      onEdit={() => navigation.navigate('TruckForm', { truckId })}
    >
      {getRenewals([truck]).map((renewal) => {
        const { kind, dueDate } = renewal;
        const text = formatRenewal(renewal, today, formatter);
        return dueKinds.includes(kind) ? (
          <Banner
            key={kind}
            icon={RENEWAL_ICONS[kind]}
            tone={dueDate < today ? 'danger' : 'warning'}
            title={text}
          />
        ) : (
          <IconLine key={kind} icon={RENEWAL_ICONS[kind]} text={text} />
        );
      })}
    </ResourceDetail>
  );
}
