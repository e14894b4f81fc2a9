interface TabRoutes {
  Customers: undefined;
}

interface StackRoutes {
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string; query?: string };
  CustomerPicker: Record<never, never>;
}

/** The value that a screen returns to the screen that requested it. */
interface ScreenResults {
  CustomerForm: string;
  CustomerPicker: string;
}
