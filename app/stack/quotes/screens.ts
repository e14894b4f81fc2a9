import { QuoteEditorScreen } from './quote-editor-screen';
import { QuoteSignatureScreen } from './quote-signature-screen';

export const quoteScreens = {
  QuoteEditor: QuoteEditorScreen,
  QuoteSignature: QuoteSignatureScreen,
};
