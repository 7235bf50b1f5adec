import * as fc from "fast-check";

import { fitViewport } from "@/lib/mapViewport";

const SIZE = { width: 360, height: 300 };
const positions = fc.record({
  lat: fc.double({ min: 31, max: 37, noNaN: true }),
  lng: fc.double({ min: 69, max: 74, noNaN: true }),
});

it("keeps every point on the map", () => {
  const property = fc.property(fc.array(positions, { minLength: 1 }), (points) => {
    const { center, latPerPixel, lngPerPixel } = fitViewport(points, SIZE);
    for (const { lat, lng } of points) {
      expect(Math.abs(lat - center.lat) / latPerPixel).toBeLessThan(SIZE.height / 2);
      expect(Math.abs(lng - center.lng) / lngPerPixel).toBeLessThan(SIZE.width / 2);
    }
  });
  fc.assert(property, { seed: 1 });
});

it("centres a single point", () => {
  const point = { lat: 34, lng: 71.5 };

  expect(fitViewport([point], SIZE).center).toEqual(point);
});
