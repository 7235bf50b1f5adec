import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Coordinates } from "@/api/generated";
import { MarkerIcon, type MarkerKind } from "@/components/map/MarkerIcon";
import { useServices } from "@/hooks/useServices";
import type { MapViewProps } from "@/services/types";

export interface AppMapMarker {
  /** A marker that keeps its id glides to a new position. */
  id: string;
  kind: MarkerKind;
  position: Coordinates;
}

interface AppMapProps extends Omit<MapViewProps, "markers"> {
  markers?: AppMapMarker[];
}

/** A map that fills its parent. Screen readers skip it: the panel states the same facts. */
export function AppMap({ markers = [], ...props }: AppMapProps): ReactElement {
  const { MapView } = useServices();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { direction: "ltr" }]}>
      <MapView
        {...props}
        markers={markers.map(({ kind, ...marker }) => ({
          ...marker,
          content: <MarkerIcon kind={kind} />,
        }))}
      />
    </View>
  );
}
