import { updateProfile } from '@/domain/profile/profile-rules';
import { type BusinessProfile, profileSchema } from '@/domain/schemas/profile';

import { useAppNavigation } from '../useAppNavigation';
import { useCommit } from '../useCommit';
import { useDocumentSnapshot } from '../useDocument';
import { useRecordForm } from '../useRecordForm';

/** Omits untouched fields, such as a counter that another screen advanced while the form was open. */
function getChangedFields(
  before: BusinessProfile,
  after: BusinessProfile,
): Partial<BusinessProfile> {
  const entries = Object.entries(after);
  return Object.fromEntries(
    entries.filter(([key, value]) => value !== before[key as keyof BusinessProfile]),
  );
}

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
    form.submit((profile) => commit(updateProfile, getChangedFields(initialProfile, profile)), {
      successMessage: 'Settings saved',
      onSaved: () => navigation.goBack(),
    });

  return { form, saveProfile };
}
