interface StackRoutes {
  Items: undefined;
  ItemDetail: { itemId: string };
  ItemJobPicker: undefined;
  ItemForm: { jobId: string; itemId?: string };
  ItemSaleForm: { itemId: string };
}
