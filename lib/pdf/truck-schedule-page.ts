import { formatCount } from '@/domain/formatter';
import {
  createTruckSchedule,
  type TruckScheduleEntry,
  type TruckScheduleQuery,
} from '@/domain/schedule/truck-schedule';

import { markup } from './markup';
import type { PageContent } from './page';
import type { PdfContext } from './pdf-context';
import { renderFieldPanel } from './sections';

function renderEntry(entry: TruckScheduleEntry, index: number) {
  const { time, customerName, address, phone, crew, load, notes } = entry;
  const details = Object.entries({ Crew: crew, Load: load, Notes: notes });
  return markup`<section class="job">
    <div class="job-number">${String(index + 1)}</div>
    <div>
      <strong class="job-time">${time}</strong>
      <strong>${customerName}</strong>
      <p>${address}</p>
      <p>${phone}</p>
    </div>
    <div>${details.map(([label, text]) => text && markup`<p><b>${label}:</b> ${text}</p>`)}</div>
  </section>`;
}

export function createTruckSchedulePage(
  query: TruckScheduleQuery,
  { document, formatter }: PdfContext,
): PageContent {
  const { truckName, dateText, entries } = createTruckSchedule(document, query, formatter);
  return {
    name: `Run sheet ${query.date} ${truckName}`,
    heading: 'Run sheet',
    subheading: formatter.formatDate(query.date),
    body: [
      renderFieldPanel([
        { label: 'Truck', value: truckName, detail: '' },
        { label: 'Day', value: dateText, detail: '' },
        { label: 'Booked', value: formatCount(entries.length, 'job') },
      ]),
      entries.map(renderEntry),
    ],
  };
}
