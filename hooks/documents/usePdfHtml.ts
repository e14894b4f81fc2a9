import { useEffect, useState } from 'react';

import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import type { PdfSource } from '@/lib/pdf/pdf-source';
import { renderPdf } from '@/lib/pdf/render-pdf';

import { useDocument } from '../useDocument';

/** Both fields are undefined until the first render finishes. */
export function usePdfHtml(source: PdfSource): { html?: string; error?: unknown } {
  const document = useDocument();
  const formatter = useFormatter();
  const today = useToday();
  const { files, region } = useServices();
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const context = {
      document,
      formatter,
      today,
      images: files.images,
      paperSize: region.paperSize,
    };
    renderPdf(source, context).then(
      ({ html }) => isCurrent && setResult({ html }),
      (error: unknown) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [source, document, formatter, today, files, region]);

  return result;
}
