export type AdminParamList = {
  DeletionRequests: undefined;
};
