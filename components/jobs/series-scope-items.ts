import type { MenuItem } from '@/components/ui/Menu';
import { formatCount } from '@/domain/formatter';
import type { SeriesScope } from '@/domain/jobs/job-series';

export function getSeriesScopeItems(
  laterVisitCount: number,
  onSelect: (scope: SeriesScope) => unknown,
): MenuItem[] {
  return [
    {
      icon: 'calendar',
      label: 'This one',
      detail: 'The other visits stay as they are',
      onPress: () => onSelect('single'),
    },
    {
      icon: 'repeat',
      label: 'This and later',
      detail: `This visit and ${formatCount(laterVisitCount, 'later visit')}`,
      onPress: () => onSelect('following'),
    },
  ];
}
