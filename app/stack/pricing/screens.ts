import { LineFormScreen } from './line-form-screen';
import { PriceFormScreen } from './price-form-screen';

export const pricingScreens = {
  LineForm: LineFormScreen,
  PriceForm: PriceFormScreen,
};
