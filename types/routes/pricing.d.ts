import type { LineItem } from '@/domain/schemas/fields';

declare global {
  interface StackRoutes {
    /** Without line, the form adds one. */
    LineForm: { line?: LineItem };
    PriceList: undefined;
    LoadStepForm: { stepId?: string };
    ExtraForm: { extraId?: string };
    FullLoadForm: undefined;
    /** Asks for the price of a load step or extra that has none. */
    PriceForm: { entryId: string; description: string };
  }

  interface ScreenResults {
    /** Null when the line is removed. */
    LineForm: LineItem | null;
    PriceForm: number;
  }
}
