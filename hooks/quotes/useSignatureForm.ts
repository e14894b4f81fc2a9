import * as z from 'zod';

import { useServices } from '@/context/services-context';
import { DomainError } from '@/domain/errors/domain-error';
import { signQuote } from '@/domain/quotes/quote-signature';
import { type Quote, signatureSchema } from '@/domain/schemas/quote';
import { useRecord } from '@/hooks/useRecord';
import { saveImage } from '@/lib/images/save-image';

import { useAppNavigation } from '../useAppNavigation';
import { useCommit } from '../useCommit';
import { useRecordForm } from '../useRecordForm';

const formSchema = signatureSchema.pick({ name: true }).extend({ base64: z.string().min(1) });

export function useSignatureForm({ id: quoteId, customerId }: Quote) {
  const navigation = useAppNavigation();
  const services = useServices();
  const commit = useCommit();
  const customer = useRecord('customers', customerId);
  const form = useRecordForm({
    schema: formSchema,
    defaultValues: { name: customer?.name ?? '', base64: '' },
  });

  async function saveSignature({ name, base64 }: z.infer<typeof formSchema>) {
    const imageUri = await saveImage(services, { base64, extension: 'png' }).catch((cause) => {
      throw new DomainError('saveFailed', 'saveImage rejected the signature', {}, { cause });
    });
    await commit(signQuote, { quoteId, name, imageUri });
  }

  const submitSignature = () =>
    form.submit(saveSignature, {
      successMessage: 'Signed and accepted',
      onSaved: () => navigation.goBack(),
    });

  return { form, submitSignature };
}
