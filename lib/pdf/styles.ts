import { COLORS } from '@/theme';

import { markup } from './markup';

const colors = COLORS.light;
const PANEL_COLOR = '#F2F7F4';

// iOS can drop backgrounds when it prints, so all text is legible on white. A fixed height would
// add a blank page. The last block reflows the same HTML for the preview on a phone.
export const STYLES = markup`
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: ${colors.background}; -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { color: ${colors.foreground}; font: 14px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
header, section, tr, figure { break-inside: avoid; page-break-inside: avoid; }
section, table, .photos { margin-top: 24px; }
p { white-space: pre-line; }
h3, th { font-size: 12px; font-weight: 700; letter-spacing: 0.5px; text-transform: uppercase; }
h3 { color: ${colors.muted}; margin-bottom: 3px; break-after: avoid; }
strong { display: block; font-size: 15px; font-weight: 600; }
.detail { color: ${colors.muted}; font-size: 13px; }

header, .business, .payment { display: flex; gap: 16px; }
header { justify-content: space-between; align-items: flex-start; }
.business { align-items: center; }
.business h2 { font-size: 23px; line-height: 1.2; letter-spacing: -0.4px; margin-bottom: 2px; }
.logo { flex: none; width: 80px; height: 80px; border-radius: 14px; object-fit: contain; }
.heading { flex: none; max-width: 45%; text-align: right; }
h1 { color: ${colors.primary}; font-size: 32px; line-height: 1.2; letter-spacing: -0.8px; }
.badge { display: inline-block; margin-top: 3px; padding: 2px 8px; border-radius: 6px; font-size: 12px; font-weight: 700; }
.neutral { color: ${colors.muted}; background: ${colors.track}; }
.success { color: ${colors.success}; background: ${colors['success-tint']}; }
.warning { color: ${colors.warning}; background: ${colors['warning-tint']}; }
.danger { color: ${colors.danger}; background: ${colors['danger-tint']}; }

.field-panel { display: flex; flex-wrap: wrap; gap: 12px 26px; padding: 16px 18px; border-radius: 12px; background: ${PANEL_COLOR}; }
.field-panel .wide { flex: 1 1 150px; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 9px 12px; text-align: left; vertical-align: top; }
th { color: ${colors.primary}; border-bottom: 2px solid ${colors.primary}; white-space: nowrap; }
td { border-bottom: 1px solid ${colors.border}; }
.text { width: 100%; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.number, .date { white-space: nowrap; }
.quantity { min-width: 130px; text-align: right; }

.summary { display: flex; gap: 32px; align-items: flex-start; }
.aside { flex: 1; }
.totals { flex: none; width: 310px; }
.amount { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; padding: 3px 0; }
.amount span:first-child { color: ${colors.muted}; }
.amount.total { margin-top: 5px; padding-top: 8px; border-top: 1px solid ${colors.border}; font-size: 15px; font-weight: 700; }
.amount.total span { color: inherit; }
.amount.result { align-items: center; margin: 6px 0; padding: 9px 14px; border: 2px solid ${colors.primary}; border-radius: 10px; background: ${PANEL_COLOR}; font-size: 15px; font-weight: 600; }
.amount.result span { color: ${colors.success}; }
.amount.result .number { font-size: 21px; font-weight: 800; }

.qr-code { flex: none; width: 100px; height: 100px; }
.signature { display: block; max-width: 260px; max-height: 90px; margin: 4px 0; }
.signer { max-width: 300px; padding-top: 5px; border-top: 1px solid ${colors.muted}; }
section.text-section { break-inside: auto; page-break-inside: auto; }
.job { display: grid; grid-template-columns: 30px 1fr 1fr; gap: 6px 16px; margin-top: 16px; padding-bottom: 16px; border-bottom: 1px solid ${colors.border}; }
.job-number { align-self: start; border: 2px solid ${colors.primary}; border-radius: 15px; line-height: 26px; text-align: center; }
.job-number, .job-time { color: ${colors.primary}; font-weight: 700; }
figure { display: inline-block; width: 33.3%; padding: 4px 8px 6px 0; vertical-align: top; }
figure img { display: block; max-width: 100%; max-height: 220px; border-radius: 8px; }

@media screen { body { max-width: 760px; margin: 0 auto; padding: 20px 16px 28px; } }
@media screen and (max-width: 560px) {
  header, .summary { flex-direction: column-reverse; align-items: stretch; gap: 16px; }
  header { flex-direction: column; }
  section, table, .photos { margin-top: 18px; }
  .logo { width: 60px; height: 60px; border-radius: 12px; }
  .business h2 { font-size: 20px; }
  .heading { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 10px; max-width: none; text-align: left; }
  h1 { flex: 1 0 auto; font-size: 26px; }
  .field-panel > div { flex: 1 1 40%; }
  .field-panel .wide { flex-basis: 100%; }
  .totals { width: auto; }
  .aside:empty, thead, td:empty { display: none; }
  table, tbody { display: block; }
  tbody { border-top: 2px solid ${colors.primary}; }
  tr { display: flex; flex-wrap: wrap; gap: 2px 8px; padding: 9px 0; border-bottom: 1px solid ${colors.border}; }
  td { padding: 0; border: 0; color: ${colors.muted}; }
  td.text { order: -1; width: 100%; color: inherit; }
  td.quantity { min-width: 0; text-align: left; }
  td[data-prefix]::before { content: attr(data-prefix) ' '; }
  td.number:last-child { margin-left: auto; color: inherit; font-weight: 600; }
  .job { grid-template-columns: 30px 1fr; }
  .job > :last-child { grid-column: 2; }
  figure { width: 50%; }
}`;
