import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import {
  crewMemberInputSchema,
  getNewCrewMemberInput,
  saveCrewMember,
} from '@/domain/fleet/fleet-rules';
import { useCommit } from '@/hooks/useCommit';
import { useRecord } from '@/hooks/useRecord';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecordId } from '@/hooks/useRecordId';
import { useScreenResponse } from '@/hooks/useScreenResult';

export function CrewMemberFormScreen({ route }: StackScreenProps<'CrewMemberForm'>) {
  const { crewMemberId } = route.params;
  const commit = useCommit();
  const { returnResult } = useScreenResponse('CrewMemberForm');
  const id = useRecordId(crewMemberId);
  const crewMember = useRecord('crewMembers', crewMemberId);
  const form = useRecordForm({
    schema: crewMemberInputSchema,
    defaultValues: crewMember ?? getNewCrewMemberInput(id),
  });
  const { control } = form;

  const submitForm = () =>
    form.submit((input) => commit(saveCrewMember, input), {
      successMessage: 'Crew member saved',
      onSaved: () => returnResult(id),
    });

  return (
    <FormScreen
      form={form}
      title={crewMember ? 'Edit crew member' : 'New crew member'}
      footer={<Button label="Save crew member" onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        kind="name"
        hasNextInput
        isRequired
        autoFocus={!crewMember}
      />
      <TextField
        control={control}
        name="role"
        label="Role"
        hasNextInput
        placeholder="Driver, loader, crew lead"
      />
      <TextField control={control} name="phone" label="Phone" kind="phone" />
    </FormScreen>
  );
}
