import { ExtraFormScreen } from './extra-form-screen';
import { FullLoadFormScreen } from './full-load-form-screen';
import { LineFormScreen } from './line-form-screen';
import { LoadStepFormScreen } from './load-step-form-screen';
import { PriceFormScreen } from './price-form-screen';
import { PriceListScreen } from './price-list-screen';

export const pricingScreens = {
  ExtraForm: ExtraFormScreen,
  FullLoadForm: FullLoadFormScreen,
  LineForm: LineFormScreen,
  LoadStepForm: LoadStepFormScreen,
  PriceForm: PriceFormScreen,
  PriceList: PriceListScreen,
};
