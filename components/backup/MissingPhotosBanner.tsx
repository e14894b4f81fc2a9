import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/context/FormatterProvider';
import { formatMonth } from '@/lib/backup/backup-text';

export function MissingPhotosBanner({ months }: { months: string[] }) {
  const formatter = useFormatter();
  if (months.length === 0) return null;

  const monthsText = months.map((month) => formatMonth(month, formatter)).join(', ');
  return (
    <Banner
      icon="image"
      title="Some photos are still missing"
      detail={`Import the photo files for ${monthsText} whenever you have them.`}
    />
  );
}
