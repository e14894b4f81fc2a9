import type { Formatter } from '@/domain/formatter';
import type { BusinessDocument } from '@/domain/schemas/document';
import type { FileDirectory } from '@/services/files';
import type { PaperSize } from '@/services/region';

export interface PdfContext {
  document: BusinessDocument;
  formatter: Formatter;
  today: string;
  images: FileDirectory;
  paperSize: PaperSize;
}
