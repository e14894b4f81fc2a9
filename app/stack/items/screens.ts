import { ItemDetailScreen } from './item-detail-screen';
import { ItemFormScreen } from './item-form-screen';
import { ItemJobPickerScreen } from './item-job-picker-screen';
import { ItemSaleFormScreen } from './item-sale-form-screen';
import { ItemsScreen } from './items-screen';

export const itemScreens = {
  Items: ItemsScreen,
  ItemDetail: ItemDetailScreen,
  ItemJobPicker: ItemJobPickerScreen,
  ItemForm: ItemFormScreen,
  ItemSaleForm: ItemSaleFormScreen,
};
