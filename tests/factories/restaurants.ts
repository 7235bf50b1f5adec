import type {
  MenuItemPublic,
  OwnRestaurantPublic,
  RestaurantCardPublic,
  RestaurantPublic,
} from "@/api/generated";
import { QISSA_KHWANI } from "@tests/factories/places";

const SUMMARY = {
  id: "restaurant-1",
  name: "Dera Kabab House",
  photoUrl: null,
  deliveryFee: 100,
  minOrder: 300,
  isOpen: true,
};
const DETAILS = { phone: "+923000000004", location: QISSA_KHWANI, deliveryRadiusKm: 7 };
const PROXIMITY = { locality: "Old City", distanceKm: 1.2, isInRange: true };

export function buildRestaurantCard(
  overrides: Partial<RestaurantCardPublic> = {},
): RestaurantCardPublic {
  return { ...SUMMARY, ...PROXIMITY, matchedDish: null, ...overrides };
}

export function buildRestaurant(overrides: Partial<RestaurantPublic> = {}): RestaurantPublic {
  return { ...SUMMARY, ...DETAILS, ...PROXIMITY, thumbnailUrl: null, ...overrides };
}

export function buildOwnRestaurant(
  overrides: Partial<OwnRestaurantPublic> = {},
): OwnRestaurantPublic {
  return {
    ...SUMMARY,
    ...DETAILS,
    ownerId: "user-1",
    photoId: "photo-1",
    status: "approved",
    statusReason: null,
    appliedAt: "2026-03-01T08:00:00Z",
    ...overrides,
  };
}

export function buildMenuItem(overrides: Partial<MenuItemPublic> = {}): MenuItemPublic {
  return {
    id: "item-1",
    restaurantId: SUMMARY.id,
    category: "Grill",
    name: "Chapli kabab",
    description: "Two pieces, with tomato",
    price: 300,
    photoId: null,
    photoUrl: null,
    available: true,
    ...overrides,
  };
}
