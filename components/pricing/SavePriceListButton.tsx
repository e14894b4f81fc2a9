import type { FieldValues } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { RecordForm } from '@/hooks/useRecordForm';

interface SavePriceListButtonProps<Values extends FieldValues> {
  form: RecordForm<Values>;
  onSave: (values: Values) => Promise<unknown>;
}

/** Submits a form of the price list and closes it. */
export function SavePriceListButton<Values extends FieldValues>({
  form,
  onSave,
}: SavePriceListButtonProps<Values>) {
  const navigation = useAppNavigation();
  const options = { successMessage: 'Price book saved', onSaved: () => navigation.goBack() };
  return <Button label="Save" onPress={() => form.submit(onSave, options)} />;
}
