interface TabRoutes {
  Quotes: undefined;
}

interface StackRoutes {
  QuoteEditor: { quoteId?: string; customerId?: string };
  QuoteSignature: { quoteId: string };
}
