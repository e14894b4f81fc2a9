interface TabRoutes {
  Quotes: undefined;
}

interface StackRoutes {
  QuoteEditor: { quoteId?: string; customerId?: string };
  QuoteSignature: { quoteId: string };
  /** Without line, the form adds one. */
  LineForm: { line?: import('@/domain/schemas/fields').LineItem };
  PriceList: undefined;
  LoadStepForm: { stepId?: string };
  ExtraForm: { extraId?: string };
  FullLoadForm: undefined;
  /** Asks for the price of a load step or extra that has none. */
  PriceForm: { entryId: string; description: string };
}

interface ScreenResults {
  /** Null when the line is removed. */
  LineForm: import('@/domain/schemas/fields').LineItem | null;
  PriceForm: number;
}
