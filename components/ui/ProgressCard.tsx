import type { Progress } from '@/hooks/useProgress';

import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export function ProgressCard({ label, fraction }: Progress) {
  return (
    <Card>
      <Text variant="row">{label}</Text>
      <ProgressBar fraction={fraction} accessibilityLabel={label} />
      <Text variant="detail">Keep Clearload open until this finishes.</Text>
    </Card>
  );
}
