import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/context/FormatterProvider';
import type { Pricing } from '@/domain/schemas/fields';
import { calculateTotals } from '@/domain/totals';

import { LineRow } from './LineRow';

/** The read-only lines and totals of a saved quote, job or invoice, as one card. */
export function PricingSummary({ pricing }: { pricing: Pricing }) {
  const { formatAmount, formatDecimal } = useFormatter();
  const { subtotal, discount, tax, total } = calculateTotals(pricing);
  const hasTax = pricing.taxRatePct > 0;

  return (
    <Card className="gap-2.5">
      {pricing.lines.map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
      {pricing.lines.length > 0 && <Divider />}
      {(discount > 0 || hasTax) && <ValueRow label="Subtotal" value={formatAmount(subtotal)} />}
      {discount > 0 && <ValueRow label="Discount" value={formatAmount(-discount)} />}
      {hasTax && (
        <ValueRow label={`Tax ${formatDecimal(pricing.taxRatePct)}%`} value={formatAmount(tax)} />
      )}
      <ValueRow isTotal label="Total" value={formatAmount(total)} />
    </Card>
  );
}
