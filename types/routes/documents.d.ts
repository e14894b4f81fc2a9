interface StackRoutes {
  Statement: { customerId: string };
  CustomerImport: undefined;
  CsvExport: { range?: { from: string; to: string } };
}
