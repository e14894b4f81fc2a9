import { Row } from '@/components/ui/Row';
import { useFormatter } from '@/context/FormatterProvider';
import { formatLineDetail } from '@/domain/pricing/line-text';
import type { LineItem } from '@/domain/schemas/fields';
import { calculateLineAmount } from '@/domain/totals';

/** Shows the whole description, which a customer may be reading before signing. */
export function LineRow({ line }: { line: LineItem }) {
  const formatter = useFormatter();
  return (
    <Row
      isTitleUnlimited
      title={line.description}
      detail={formatLineDetail(line, formatter)}
      value={formatter.formatAmount(calculateLineAmount(line))}
    />
  );
}
