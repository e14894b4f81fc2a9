interface TabRoutes {
  Customers: undefined;
}

interface StackRoutes {
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string; query?: string };
  CustomerPicker: Record<never, never>;
}

interface ScreenResults {
  CustomerForm: string;
  CustomerPicker: string;
}
