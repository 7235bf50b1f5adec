import type { FareRulePublic } from "@/api/generated";

export type AdminParamList = {
  AdminDrivers: undefined;
  AdminDriver: { driverId: string };
  AdminRestaurants: undefined;
  AdminRestaurant: { restaurantId: string };
  AdminRide: { rideId: string };
  AdminOrder: { orderId: string };
  AdminUser: { userId: string };
  AdminUserListings: { userId: string };
  AdminReports: undefined;
  FareRules: undefined;
  FareRuleForm: { rule: FareRulePublic };
  DeletionRequests: undefined;
  AuditLog: { userId: string } | undefined;
};
