import { ContactButtons } from '@/components/contact/ContactButtons';
import { ResourceDetail } from '@/components/fleet/ResourceDetail';
import { Avatar } from '@/components/ui/Avatar';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { joinDetails } from '@/domain/formatter';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useRecord';

export function CrewMemberDetailScreen({ route }: StackScreenProps<'CrewMemberDetail'>) {
  const { crewMemberId } = route.params;
  const navigation = useAppNavigation();
  const crewMember = useRecord('crewMembers', crewMemberId);
  if (!crewMember) return <MissingRecordScreen recordName="Crew member" />;

  return (
    <ResourceDetail
      collection="crewMembers"
      resource={crewMember}
      leading={<Avatar name={crewMember.name} size={56} />}
      detail={joinDetails(crewMember.role, crewMember.phone)}
      onEdit={() => navigation.navigate('CrewMemberForm', { crewMemberId })}
    >
      {crewMember.phone !== '' && <ContactButtons phone={crewMember.phone} />}
    </ResourceDetail>
  );
}
