import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { DateField } from '@/components/ui/fields/DateField';
import { QuantityField } from '@/components/ui/fields/QuantityField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { getNewTruckInput, saveTruck, truckInputSchema } from '@/domain/fleet/fleet-rules';
import { RENEWAL_NOTICE_DAYS } from '@/domain/fleet/truck-renewals';
import { useCommit } from '@/hooks/useCommit';
import { useRecord } from '@/hooks/useRecord';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecordId } from '@/hooks/useRecordId';
import { useScreenResponse } from '@/hooks/useScreenResult';

export function TruckFormScreen({ route }: StackScreenProps<'TruckForm'>) {
  const { truckId } = route.params;
  const commit = useCommit();
  const { returnResult } = useScreenResponse('TruckForm');
  const id = useRecordId(truckId);
  const truck = useRecord('trucks', truckId);
  const form = useRecordForm({
    schema: truckInputSchema,
    defaultValues: truck ?? getNewTruckInput(id),
  });
  const { control } = form;

  const submitForm = () =>
    form.submit((input) => commit(saveTruck, input), {
      successMessage: 'Truck saved',
      onSaved: () => returnResult(id),
    });

  return (
    <FormScreen
      form={form}
      title={truck ? 'Edit truck' : 'New truck'}
      footer={<Button label="Save truck" onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        kind="title"
        placeholder="Truck 1"
        isRequired
        autoFocus={!truck}
      />
      <Columns>
        <TextField control={control} name="plate" label="Plate" kind="code" />
        <QuantityField
          control={control}
          name="capacityYd3"
          label="Capacity"
          suffix="yd³"
          emptyValue={0}
        />
      </Columns>
      <DateField
        control={control}
        name="registrationDueDate"
        label="Registration due"
        isClearable
      />
      <DateField
        control={control}
        name="insuranceDueDate"
        label="Insurance due"
        isClearable
        hint={`Both show under Needs attention ${RENEWAL_NOTICE_DAYS} days ahead.`}
      />
    </FormScreen>
  );
}
