interface TabRoutes {
  Quotes: undefined;
}

interface StackRoutes {
  QuoteEditor: { quoteId?: string; customerId?: string };
  PriceList: undefined;
}
