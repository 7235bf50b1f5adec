import type { EarningPublic } from "@/api/generated";

export type DriverParamList = {
  DriverApplication: undefined;
  DriverApplicationForm: undefined;
  EarningDetails: { earning: EarningPublic };
};
