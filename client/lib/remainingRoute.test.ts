import { findRemainingRoute } from "@/lib/remainingRoute";

const START = { lat: 34, lng: 71.5 };
const CORNER = { lat: 34, lng: 71.52 };
const END = { lat: 34.02, lng: 71.52 };
const ROUTE = [START, CORNER, END];

it("keeps a corner that is still ahead", () => {
  const position = { lat: 34.0002, lng: 71.501 };

  expect(findRemainingRoute(ROUTE, position)).toEqual([position, CORNER, END]);
});

it("drops a corner that the position has just passed", () => {
  const position = { lat: 34.001, lng: 71.52 };

  expect(findRemainingRoute(ROUTE, position)).toEqual([position, END]);
});

it("returns null for a position 200 m from the route", () => {
  expect(findRemainingRoute(ROUTE, { lat: 34.0018, lng: 71.51 })).toBeNull();
});
