export interface CsvErrors {}
