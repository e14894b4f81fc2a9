import { useFormState } from 'react-hook-form';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { DEFAULT_QUOTE_VALIDITY_DAYS } from '@/constants/defaults';
import type { QuoteStatus } from '@/domain/schemas/quote';
import type { QuoteEditor } from '@/hooks/quotes/useQuoteEditor';

function getButtons(
  editor: QuoteEditor,
  status: QuoteStatus,
  isDirty: boolean,
): [secondary: ButtonProps, primary: ButtonProps] {
  const sendButton = { label: 'Send', icon: 'send', onPress: editor.sendPdf } as const;
  const duplicateButton = { label: 'Duplicate', onPress: editor.openDuplicate };

  if (status === 'draft') return [{ label: 'Save draft', onPress: editor.saveChanges }, sendButton];
  if (isDirty) return [{ label: 'Save', onPress: editor.saveChanges }, sendButton];
  if (status === 'declined') return [duplicateButton, sendButton];
  if (status === 'expired') {
    const accessibilityLabel = `Extend ${DEFAULT_QUOTE_VALIDITY_DAYS} days`;
    const onPress = editor.extendValidity;
    return [duplicateButton, { label: 'Extend', accessibilityLabel, icon: 'calendar', onPress }];
  }
  return [sendButton, { label: 'Convert to job', onPress: editor.openJobForm, className: 'px-2' }];
}

/** The next steps for a quote in this status. */
export function QuoteFooter({ editor, status }: { editor: QuoteEditor; status: QuoteStatus }) {
  const { isDirty } = useFormState({ control: editor.form.control });
  const [secondary, primary] = getButtons(editor, status, isDirty);

  return (
    <Columns>
      <Button variant="secondary" {...secondary} />
      <Button {...primary} />
    </Columns>
  );
}
