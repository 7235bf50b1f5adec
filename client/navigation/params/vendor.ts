export type VendorParamList = {
  VendorApplication: undefined;
};
