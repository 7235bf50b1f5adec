import type {
  JobReference,
  JobType,
  OfferPublic,
  OrderEndCause,
  OrderPublic,
  OrderStatus,
  Place,
  RidePublic,
  RideStatus,
} from "@/api/generated";
import { type FareChange, getFareChange } from "@/lib/fareChange";

export const ACTIVE_STAGES = {
  ride: ["toPickup", "atPickup", "onTrip"],
  delivery: ["foodPreparing", "foodReady", "delivering"],
} as const;

export type ActiveStage = (typeof ACTIVE_STAGES)[JobType][number];
type JobStage = ActiveStage | "completed" | "cancelled";
type CancelCause = "customer" | "driver" | "restaurant" | "admin" | "noShow" | "overdue";

export type JobCash = Pick<OfferPublic, "cashToPay" | "cashToCollect" | "earning">;

/** A ride or a delivery, as its driver's screens show it. */
export interface DriverJob extends JobReference, JobCash {
  stage: JobStage;
  customer: RidePublic["customer"];
  pickup: Place;
  /** Null once a delivery has ended. */
  dropoff: Place | null;
  isPickedUp: boolean;
  /** The route to the next stop. */
  polyline: string;
  noShowAt: string | null;
  fareChange: FareChange | null;
  cancellation: { cause: CancelCause; reason: string | null } | null;
  order: Pick<OrderPublic, "number" | "lines" | "note" | "restaurant" | "estimatedReadyAt"> | null;
}

export type ActiveDriverJob = DriverJob & { stage: ActiveStage };

const RIDE_STAGES: Record<RideStatus, JobStage> = {
  requested: "toPickup",
  accepted: "toPickup",
  arriving: "atPickup",
  in_progress: "onTrip",
  completed: "completed",
  cancelled: "cancelled",
  no_driver: "cancelled",
};

const ORDER_STAGES: Record<OrderStatus, JobStage> = {
  placed: "foodPreparing",
  accepted: "foodPreparing",
  preparing: "foodPreparing",
  ready: "foodReady",
  on_the_way: "delivering",
  delivered: "completed",
  rejected: "cancelled",
  cancelled: "cancelled",
};

const ORDER_CANCEL_CAUSES: Record<OrderEndCause, CancelCause> = {
  rejected_by_vendor: "restaurant",
  not_answered: "restaurant",
  cancelled_by_vendor: "restaurant",
  cancelled_by_customer: "customer",
  cancelled_by_courier: "driver",
  cancelled_by_admin: "admin",
  restaurant_suspended: "admin",
  no_courier: "admin",
  overdue: "overdue",
};

export function convertRideToJob(ride: RidePublic): DriverJob {
  const fare = ride.finalFare ?? ride.fareEstimate;
  const isPickedUp = ride.startedAt !== null;
  return {
    type: "ride",
    id: ride.id,
    stage: RIDE_STAGES[ride.status],
    customer: ride.customer,
    pickup: ride.pickup,
    dropoff: ride.dropoff,
    isPickedUp,
    polyline: isPickedUp ? ride.polyline : (ride.approachPolyline ?? ""),
    cashToPay: 0,
    cashToCollect: fare,
    earning: fare,
    noShowAt: ride.noShowAt,
    fareChange: getFareChange(ride),
    cancellation: ride.cancelledBy && {
      cause: ride.cancelCause === "no_show" ? "noShow" : (ride.cancelCause ?? ride.cancelledBy),
      reason: ride.cancelReason,
    },
    order: null,
  };
}

export function convertOrderToJob(order: OrderPublic): DriverJob {
  const isPickedUp = order.pickedUpAt !== null;
  return {
    type: "delivery",
    id: order.id,
    stage: ORDER_STAGES[order.status],
    customer: { ...order.customer, id: order.customerId },
    pickup: order.restaurant.location,
    dropoff: order.address,
    isPickedUp,
    polyline: (isPickedUp ? order.trip : order.approach)?.polyline ?? "",
    cashToPay: order.subtotal,
    cashToCollect: order.total,
    earning: order.deliveryFee,
    noShowAt: null,
    fareChange: null,
    cancellation: order.endCause && {
      cause: ORDER_CANCEL_CAUSES[order.endCause],
      reason: order.endReason,
    },
    order,
  };
}

export function isJobActive(job: DriverJob): job is ActiveDriverJob {
  return job.stage !== "completed" && job.stage !== "cancelled";
}

export function getNextStop(job: DriverJob): Place {
  return job.isPickedUp && job.dropoff ? job.dropoff : job.pickup;
}
