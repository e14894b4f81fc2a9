import type { DateRange } from '@/domain/dates';
import type { PdfSource } from '@/lib/pdf/pdf-source';

declare global {
  interface StackRoutes {
    PdfPreview: { source: PdfSource };
    Statement: { customerId: string };
    CustomerImport: undefined;
    CsvExport: { range?: DateRange };
  }
}
