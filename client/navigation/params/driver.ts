export type DriverParamList = {
  DriverApplication: undefined;
};
