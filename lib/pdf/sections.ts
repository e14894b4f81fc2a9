import { type Content, markup } from './markup';

interface PanelField {
  label: string;
  /** An empty value omits the field, unless it has a detail. */
  value: string | undefined;
  /** A field that has this key, such as one with an address, takes the spare width. */
  detail?: string;
}

/** The tinted panel under the header. */
export function renderFieldPanel(fields: PanelField[]) {
  const columns = fields.map(
    ({ label, value, detail }) =>
      (value || detail) &&
      markup`<div class="${detail !== undefined && 'wide'}">
        <h3>${label}</h3><strong>${value}</strong><p>${detail}</p>
      </div>`,
  );
  return markup`<section class="field-panel">${columns}</section>`;
}

export interface Column<Row> {
  label: string;
  kind: 'text' | 'date' | 'quantity' | 'number';
  /** Precedes the value in the phone preview, which hides the column labels. */
  prefix?: string;
  renderCell: (row: Row) => Content;
}

export function renderTable<Row>(columns: Column<Row>[], rows: readonly Row[]) {
  function renderRow(row: Row) {
    const cells = columns.map(
      ({ kind, prefix, renderCell }) =>
        markup`<td class="${kind}"${prefix && markup` data-prefix="${prefix}"`}>${renderCell(row)}</td>`,
    );
    return markup`<tr>${cells}</tr>`;
  }
  const labels = columns.map(({ kind, label }) => markup`<th class="${kind}">${label}</th>`);
  return markup`<table><thead><tr>${labels}</tr></thead><tbody>${rows.map(renderRow)}</tbody></table>`;
}

/** An emphasis of 'total' adds a rule above the amount, and 'result' draws a box around it. */
export function renderAmount(label: string, value: string, emphasis?: 'total' | 'result') {
  return markup`<div class="amount ${emphasis}"><span>${label}</span> <span class="number">${value}</span></div>`;
}

/** The amounts at the right, kept on one page, with aside at their left. */
export function renderSummary(amounts: Content, aside?: Content) {
  return markup`<section class="summary"><div class="aside">${aside}</div><div class="totals">${amounts}</div></section>`;
}

/** Renders nothing for an empty text. */
export function renderTextSection(label: string, text: string) {
  return text && markup`<section class="text-section"><h3>${label}</h3><p>${text}</p></section>`;
}
