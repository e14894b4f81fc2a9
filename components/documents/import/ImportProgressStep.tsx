import { ProgressCard } from '@/components/ui/ProgressCard';
import { ScrollScreen } from '@/components/ui/Screen';
import type { Progress } from '@/hooks/useProgress';

import { IMPORT_TITLE } from './import-labels';

export function ImportProgressStep({ label, fraction }: Progress) {
  return (
    <ScrollScreen title={IMPORT_TITLE}>
      <ProgressCard key={label} label={label} fraction={fraction} />
    </ScrollScreen>
  );
}
