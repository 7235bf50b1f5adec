import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";
import { shallow } from "zustand/shallow";

import { useGlidingPosition } from "@/hooks/places/useGlidingPosition";
import { useTheme } from "@/hooks/useTheme";
import type { MapMarker } from "@/services/types";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Android shows a bitmap of the content, whose images load after the first layout.
const REDRAW_DELAYS_MS = [100, 500, 2000];

/** A marker that glides to each new position, and is rasterised only when its content changes. */
export function NativeMarker({ position, content }: MapMarker): ReactElement {
  const { isDark } = useTheme();
  const { lat, lng } = useGlidingPosition(position);
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const [drawnContent, setDrawnContent] = useState(content);
  if (content.type !== drawnContent.type || !shallow(content.props, drawnContent.props)) {
    setDrawnContent(content);
  }

  useEffect(() => {
    const timers = REDRAW_DELAYS_MS.map((delayMs) =>
      setTimeout(() => markerRef.current?.redraw(), delayMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [drawnContent, isDark]);

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={false}
    >
      {/* Android sizes the bitmap by the first native child. */}
      <View collapsable={false}>{drawnContent}</View>
    </Marker>
  );
}
