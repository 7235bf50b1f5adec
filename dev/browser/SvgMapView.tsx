import type { Coordinates } from "@/api/generated";
import { useGlidingPosition } from "@/hooks/places/useGlidingPosition";
import { useTheme } from "@/hooks/useTheme";
import { fitViewport, type MapViewport, type Size } from "@/lib/mapViewport";
import type { MapMarker, MapViewProps } from "@/services/types";
import { type PointerEvent, type ReactElement, useMemo, useState, type WheelEvent } from "react";
import { StyleSheet, View } from "react-native";

import {
  type MapLabel,
  PATH_UNITS_PER_DEGREE,
  type RoadClass,
  useMapLabels,
  useRoadPaths,
} from "./mapData";

type ProjectPoint = (position: Coordinates) => { x: number; y: number };

const ROAD_WIDTHS: [RoadClass, number][] = [
  ["minor", 3],
  ["main", 6],
  ["highway", 8],
];
const LIGHT_PALETTE = { land: "#E9EDE6", minor: "#FFFFFF", main: "#FFFFFF", highway: "#FFE6A8" };
const DARK_PALETTE = { land: "#222528", minor: "#34383C", main: "#3E4246", highway: "#55595E" };
const LABEL_SPACING = { x: 110, y: 44 };
const ZOOM_STEP = 1.15;

/** Draws the region's roads and locality names. Drag to pan and scroll to zoom. */
export function SvgMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap({
  focusPoints,
  markers,
  route = [],
  onCenterChange,
  size,
}: MapViewProps & { size: Size }): ReactElement {
  const { colors, isDark } = useTheme();
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const roadPaths = useRoadPaths();
  const labels = useMapLabels();
  const fitted = useMemo(() => fitViewport(focusPoints, size), [focusPoints, size]);
  const [moved, setMoved] = useState<{ from: MapViewport; to: MapViewport }>();
  const viewport = moved?.from === fitted ? moved.to : fitted;
  const { center, latPerPixel, lngPerPixel } = viewport;

  const projectPoint: ProjectPoint = ({ lat, lng }) => ({
    x: size.width / 2 + (lng - center.lng) / lngPerPixel,
    y: size.height / 2 - (lat - center.lat) / latPerPixel,
  });
  const origin = projectPoint({ lat: 0, lng: 0 });
  const roadScale = [1 / lngPerPixel, -1 / latPerPixel].map(
    (scale) => scale / PATH_UNITS_PER_DEGREE,
  );

  function panMap({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons === 0) return;
    const newCenter = {
      lat: center.lat + movementY * latPerPixel,
      lng: center.lng - movementX * lngPerPixel,
    };
    setMoved({ from: fitted, to: { ...viewport, center: newCenter } });
  }

  function zoomMap({ deltaY }: WheelEvent): void {
    const factor = ZOOM_STEP ** Math.sign(deltaY);
    setMoved({
      from: fitted,
      to: { center, latPerPixel: latPerPixel * factor, lngPerPixel: lngPerPixel * factor },
    });
  }

  return (
    <div
      data-testid="map"
      style={{ overflow: "hidden", position: "relative", userSelect: "none", touchAction: "none" }}
      onPointerMove={panMap}
      onPointerUp={() => onCenterChange?.(center)}
      onWheel={zoomMap}
    >
      <svg
        width={size.width}
        height={size.height}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        style={{ display: "block", background: palette.land }}
      >
        <g transform={`translate(${origin.x} ${origin.y}) scale(${roadScale})`}>
          {ROAD_WIDTHS.map(([roadClass, width]) => (
            <path
              key={roadClass}
              d={roadPaths?.[roadClass]}
              stroke={palette[roadClass]}
              strokeWidth={width}
              vectorEffect="non-scaling-stroke"
            />
          ))}
        </g>
        {selectVisibleLabels(labels, projectPoint, size).map(({ text, x, y }) => (
          <text
            key={`${x} ${y}`}
            x={x}
            y={y}
            textAnchor="middle"
            fontSize={11}
            fontFamily="Vazirmatn_400Regular"
            fill={colors.textSecondary}
          >
            {text}
          </text>
        ))}
        <polyline
          points={route
            .map(projectPoint)
            .map(({ x, y }) => `${x},${y}`)
            .join(" ")}
          stroke={colors.primary}
          strokeWidth={5}
        />
      </svg>
      {markers.map((marker) => (
        <Marker key={marker.id} marker={marker} projectPoint={projectPoint} />
      ))}
    </div>
  );
}

function Marker({
  marker,
  projectPoint,
}: {
  marker: MapMarker;
  projectPoint: ProjectPoint;
}): ReactElement {
  const { x, y } = projectPoint(useGlidingPosition(marker.position));
  return (
    <div
      data-testid={`marker-${marker.id}`}
      style={{ position: "absolute", left: x, top: y, translate: "-50% -50%" }}
    >
      {marker.content}
    </div>
  );
}

function selectVisibleLabels(
  labels: MapLabel[],
  projectPoint: ProjectPoint,
  size: Size,
): { text: string; x: number; y: number }[] {
  const selected: { text: string; x: number; y: number }[] = [];
  for (const label of labels) {
    const { x, y } = projectPoint(label);
    if (x < 0 || x > size.width || y < 0 || y > size.height) continue;
    const isOverlapping = selected.some(
      (other) => Math.abs(other.x - x) < LABEL_SPACING.x && Math.abs(other.y - y) < LABEL_SPACING.y,
    );
    if (!isOverlapping) selected.push({ text: label.text, x, y });
  }
  return selected;
}
