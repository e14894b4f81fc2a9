import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** At a large text size the label would overlap the header's title, so an icon replaces it. */
export function TodayButton({ onPress }: { onPress: () => void }) {
  const props = { accessibilityLabel: 'Back to today', onPress };
  return useIsLargeText() ? (
    <IconButton icon="calendar" color="link" {...props} />
  ) : (
    <Button variant="link" size="small" label="Today" {...props} />
  );
}
