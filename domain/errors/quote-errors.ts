export interface QuoteErrors {}
