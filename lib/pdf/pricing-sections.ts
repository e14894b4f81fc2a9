import type { Formatter } from '@/domain/formatter';
import { formatLineQuantity } from '@/domain/pricing/line-text';
import type { LineItem, Pricing } from '@/domain/schemas/fields';
import { calculateLineAmount, calculateTotals } from '@/domain/totals';

import { markup } from './markup';
import { renderAmount, renderTable } from './sections';

export function renderLines(lines: LineItem[], formatter: Formatter) {
  const { formatAmount } = formatter;
  return renderTable<LineItem>(
    [
      {
        label: 'Description',
        kind: 'text',
        renderCell: (line) => markup`<p>${line.description}</p>`,
      },
      { label: 'Qty', kind: 'quantity', renderCell: (line) => formatLineQuantity(line, formatter) },
      {
        label: 'Unit price',
        kind: 'number',
        prefix: '×',
        renderCell: (line) => formatAmount(line.unitPrice),
      },
      {
        label: 'Amount',
        kind: 'number',
        renderCell: (line) => formatAmount(calculateLineAmount(line)),
      },
    ],
    lines,
  );
}

/** The subtotal, discount and tax. The caller adds the total in its own emphasis. */
export function renderPricingAmounts(
  pricing: Pricing & { taxExempt: boolean },
  formatter: Formatter,
) {
  const { formatAmount, formatDecimal } = formatter;
  const { subtotal, discount, tax } = calculateTotals(pricing);
  const { taxRatePct, taxExempt } = pricing;
  return [
    renderAmount('Subtotal', formatAmount(subtotal)),
    discount > 0 && renderAmount('Discount', formatAmount(-discount)),
    taxRatePct > 0
      ? renderAmount(`Tax ${formatDecimal(taxRatePct)}%`, formatAmount(tax))
      : taxExempt && renderAmount('Tax', 'Exempt'),
  ];
}
