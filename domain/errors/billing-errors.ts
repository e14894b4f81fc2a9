export interface BillingErrors {}
