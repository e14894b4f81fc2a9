import { useState } from 'react';

import type { BusinessDocument } from '@/domain/schemas/document';

import { useDocumentGetter } from '../useDocument';

/** The document at the first render, so that a form's figures do not change while it closes. */
export function useDocumentSnapshot(): BusinessDocument {
  const getDocument = useDocumentGetter();
  const [document] = useState(getDocument);
  return document;
}
