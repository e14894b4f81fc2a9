interface StackRoutes {
  PdfPreview: { source: import('@/lib/pdf/pdf-source').PdfSource };
  Statement: { customerId: string };
  CustomerImport: undefined;
  CsvExport: { range?: { from: string; to: string } };
}
