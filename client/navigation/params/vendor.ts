import type { MenuItemPublic, OwnRestaurantPublic } from "@/api/generated";

export type VendorParamList = {
  VendorApplication: undefined;
  ApplicantMenu: undefined;
  EditRestaurant: { restaurant?: OwnRestaurantPublic };
  EditMenuItem: { item?: MenuItemPublic };
  VendorOrder: { orderId: string };
};
