import { getApiUrl } from "@/api/client";
import type { Coordinates } from "@/api/generated";
import { client } from "@/api/generated/client.gen";
import { useLocale } from "@/hooks/useLocale";
import { useQuery } from "@tanstack/react-query";

export type RoadClass = "minor" | "main" | "highway";

interface RoadFeature {
  properties: { highway: string };
  geometry: { coordinates: [lng: number, lat: number][] };
}

export interface MapLabel extends Coordinates {
  text: string;
}

/** SVG path units per degree. Browsers draw paths in raw degrees with visible rounding. */
export const PATH_UNITS_PER_DEGREE = 10_000;

/** Returns one SVG path per road class. */
export function useRoadPaths(): Record<RoadClass, string> | undefined {
  return useQuery({
    queryKey: ["mapRoads"],
    queryFn: fetchRoadPaths,
    staleTime: "static",
    gcTime: Infinity,
  }).data;
}

export function useMapLabels(): MapLabel[] {
  const query = useQuery({
    queryKey: ["mapLabels", useLocale()],
    queryFn: async () =>
      (await client.instance.get<{ items: MapLabel[] }>(`${getApiUrl()}/dev/map/labels`)).data
        .items,
    staleTime: "static",
  });
  return query.data ?? [];
}

async function fetchRoadPaths(): Promise<Record<RoadClass, string>> {
  const response = await client.instance.get<{ features: RoadFeature[] }>(
    `${getApiUrl()}/dev/map/roads`,
  );
  const paths = { minor: "", main: "", highway: "" };
  for (const { properties, geometry } of response.data.features) {
    const points = geometry.coordinates.map((point) =>
      point.map((degrees) => (degrees * PATH_UNITS_PER_DEGREE).toFixed(1)),
    );
    paths[classifyRoad(properties.highway)] += `M${points.join("L")}`;
  }
  return paths;
}

function classifyRoad(highway: string): RoadClass {
  if (/^(motorway|trunk)/.test(highway)) return "highway";
  return /^(primary|secondary)/.test(highway) ? "main" : "minor";
}
