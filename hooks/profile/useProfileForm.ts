import { updateProfile } from '@/domain/profile/profile-rules';
import { getChangedFields } from '@/domain/record-changes';
import { profileSchema } from '@/domain/schemas/profile';

import { useAppNavigation } from '../useAppNavigation';
import { useCommit } from '../useCommit';
import { useDocumentSnapshot } from '../useDocument';
import { useRecordForm } from '../useRecordForm';

/** A form over the whole profile, of which each Settings screen shows some fields. */
export function useProfileForm() {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const initialProfile = useDocumentSnapshot().profile;
  const form = useRecordForm({
    schema: profileSchema,
    defaultValues: initialProfile,
    errorFields: {
      currencyDecimalsDiffer: 'currency',
      invalidPaymentLink: 'paymentLink',
      invoiceCounterLowered: 'nextInvoiceNo',
      quoteCounterLowered: 'nextQuoteNo',
    },
  });

  const saveProfile = () =>
    // Equal fields are omitted, so that the form cannot revert a counter that has advanced.
    form.submit((profile) => commit(updateProfile, getChangedFields(initialProfile, profile)), {
      successMessage: 'Settings saved',
      onSaved: () => navigation.goBack(),
    });

  return { form, saveProfile };
}
