import { CsvExportScreen } from './csv-export-screen';
import { CustomerImportScreen } from './customer-import-screen';
import { PdfPreviewScreen } from './pdf-preview-screen';
import { StatementScreen } from './statement-screen';

export const documentScreens = {
  PdfPreview: PdfPreviewScreen,
  Statement: StatementScreen,
  CustomerImport: CustomerImportScreen,
  CsvExport: CsvExportScreen,
};
