import { memoizeByIdentity } from '@/domain/memoize';

import type { CsvTable } from './csv-table';

/** Lists each column that holds any value, with its first one. Exports have many empty columns. */
export const listColumnSamples = memoizeByIdentity(({ headers, rows }: CsvTable) =>
  [...headers.keys()].flatMap((columnIndex) => {
    const sample = rows.find(({ cells }) => cells[columnIndex])?.cells[columnIndex];
    return sample ? [{ columnIndex, sample }] : [];
  }),
);
