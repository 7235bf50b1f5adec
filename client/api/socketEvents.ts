import type {
  DriverLocationPublic,
  MessageEvent,
  NotificationPublic,
  OfferPublic,
  OrderPublic,
  OwnRestaurantPublic,
  RidePublic,
  ThreadPublic,
} from "@/api/generated";

export type RoomType = "ride" | "order" | "thread";

export interface ServerEvents {
  "notification:new": NotificationPublic;
  "ride:update": RidePublic;
  "order:update": OrderPublic;
  "restaurant:update": OwnRestaurantPublic;
  /** Sent for rides and deliveries, when an offer opens and when it closes. */
  "ride:offer": OfferPublic;
  "driver:location": DriverLocationPublic;
  "message:new": MessageEvent;
  "thread:update": ThreadPublic;
}
