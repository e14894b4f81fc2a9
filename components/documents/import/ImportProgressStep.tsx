import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollScreen } from '@/components/ui/Screen';

import { IMPORT_TITLE } from './import-labels';

export function ImportProgressStep({ label, fraction }: { label: string; fraction: number }) {
  return (
    <ScrollScreen title={IMPORT_TITLE}>
      <EmptyState
        icon="file-text"
        title={label}
        hint="Nothing is added until you’ve seen the preview."
      />
      <ProgressBar key={label} fraction={fraction} accessibilityLabel={label} />
    </ScrollScreen>
  );
}
