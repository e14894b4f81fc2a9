import { CustomerDetailScreen } from './customer-detail-screen';
import { CustomerFormScreen } from './customer-form-screen';
import { CustomerPickerScreen } from './customer-picker-screen';

export const customerScreens = {
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
  CustomerPicker: CustomerPickerScreen,
};
