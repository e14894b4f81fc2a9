import { CustomerFormScreen } from './customer-form-screen';
import { CustomerPickerScreen } from './customer-picker-screen';

export const customerScreens = {
  CustomerForm: CustomerFormScreen,
  CustomerPicker: CustomerPickerScreen,
};
