interface StackRoutes {
  JobDetail: { jobId: string };
  JobForm: {
    /** The job to edit. The other parameters prefill a new job. */
    jobId?: string;
    customerId?: string;
    quoteId?: string;
    copiedJobId?: string;
    date?: string;
    time?: string;
    truckId?: string;
  };
  /** nextStep runs after the price is saved. */
  JobPrice: { jobId: string; nextStep?: 'invoice' | 'payment' };
  JobFee: { jobId: string; kind: 'trip' | 'cancellation' };
  JobPhotos: { jobId: string; initialIndex: number };
}
