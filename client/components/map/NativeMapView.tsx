import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { type EdgePadding, Polyline, type Region } from "react-native-maps";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Coordinates } from "@/api/generated";
import { NativeMarker } from "@/components/map/NativeMarker";
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from "@/constants/mapStyles";
import { motion, radii } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { fitViewport, type Size } from "@/lib/mapViewport";
import type { MapViewProps } from "@/services/types";

const ROUTE_WIDTH = 5;
// About 10 m, which exceeds the error of rounding the map's centre to a pixel.
const CENTER_TOLERANCE_DEGREES = 0.0001;

/** Google Maps on Android and Apple Maps on iOS. */
export function NativeMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <MeasuredMap {...props} width={size.width} height={size.height} />}
    </View>
  );
}

function MeasuredMap(props: MapViewProps & Size): ReactElement {
  const { focusPoints, markers, route, onCenterChange, width, height } = props;
  const { colors, isDark } = useTheme();
  const mapPadding = useMapPadding();
  const mapRef = useRef<MapView>(null);
  const hasMovedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const region = useMemo(
    () => fitRegion(focusPoints, { width, height }),
    [focusPoints, width, height],
  );
  const routeCoordinates = useMemo(
    () => route?.map(({ lat, lng }) => ({ latitude: lat, longitude: lng })) ?? [],
    [route],
  );
  // On iOS an animation suppresses region events until one arrives, which can be the user's.
  const animationMs = onCenterChange ? 0 : motion.slowMs;

  useEffect(() => {
    hasMovedRef.current = false;
    if (isReady) mapRef.current?.animateToRegion(region, animationMs);
  }, [isReady, region, animationMs]);

  // Apple Maps has no `isGesture`, so a centre away from `region` identifies the user's move.
  async function reportCenter(): Promise<void> {
    const center = await mapRef.current?.coordinateForPoint({ x: width / 2, y: height / 2 });
    if (!center) return;
    const { latitude, longitude } = center;
    const offset = Math.hypot(latitude - region.latitude, longitude - region.longitude);
    if (offset > CENTER_TOLERANCE_DEGREES) hasMovedRef.current = true;
    if (hasMovedRef.current) onCenterChange?.({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      ref={mapRef}
      initialRegion={region}
      // Android throws if the padding is set between layout and onMapReady.
      mapPadding={isReady ? mapPadding : undefined}
      // Android reads userInterfaceStyle only once, so its theme comes from customMapStyle.
      userInterfaceStyle={isDark && Platform.OS === "ios" ? "dark" : "light"}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={() => {
        if (isReady && onCenterChange) reportCenter().catch(console.warn);
      }}
      style={StyleSheet.absoluteFill}
    >
      {isReady && routeCoordinates.length > 1 && (
        <Polyline
          coordinates={routeCoordinates}
          strokeColor={colors.primary}
          strokeWidth={ROUTE_WIDTH}
        />
      )}
      {isReady && markers.map((marker) => <NativeMarker key={marker.id} {...marker} />)}
    </MapView>
  );
}

function fitRegion(points: Coordinates[], size: Size): Region {
  const { center, latPerPixel, lngPerPixel } = fitViewport(points, size);
  return {
    latitude: center.lat,
    longitude: center.lng,
    // One pixel high, so that the width alone sets the zoom, whatever the padding.
    latitudeDelta: latPerPixel,
    longitudeDelta: lngPerPixel * size.width,
  };
}

/** Lifts the map's attribution above the panel. Equal padding keeps the camera centred. */
function useMapPadding(): EdgePadding {
  const insets = useSafeAreaInsets();
  // iOS adds the status bar's height to the top padding.
  const systemPadding = Platform.OS === "ios" ? insets.top : 0;
  const bottom = Math.max(radii.sheet, systemPadding);
  return { top: bottom - systemPadding, bottom, left: 0, right: 0 };
}
