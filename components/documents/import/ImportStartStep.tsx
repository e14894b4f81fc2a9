import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconLine } from '@/components/ui/IconLine';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { useFormatter } from '@/context/FormatterProvider';
import { describeError } from '@/lib/error-messages/describe-error';

import { IMPORT_TITLE } from './import-labels';

interface ImportStartStepProps {
  error: unknown;
  onPickFile: () => unknown;
}

export function ImportStartStep({ error, onPickFile }: ImportStartStepProps) {
  const formatter = useFormatter();
  return (
    <ScrollScreen
      title={IMPORT_TITLE}
      footer={<Button label="Choose CSV file" icon="file-text" onPress={onPickFile} />}
    >
      {error !== undefined && (
        <Banner
          tone="danger"
          title="Could not read that file"
          detail={describeError(error, formatter)}
        />
      )}
      <EmptyState
        icon="users"
        title="Bring your customers with you"
        hint="From Jobber, Housecall Pro, Workiz, QuickBooks, Square, Google Contacts, Outlook or your own spreadsheet."
      />
      <SectionCard title="How it works">
        <IconLine
          icon="download"
          text="Export your customers as a CSV file and save it on this phone."
        />
        <IconLine
          icon="eye"
          text="Choose the file and check the preview. Nothing is added until you say so."
        />
        <IconLine icon="check-circle" text="Customers you already have are left as they are." />
      </SectionCard>
    </ScrollScreen>
  );
}
