import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { mapText } from '@/i18n/map';

import { MapDrawing, type MapContent } from './MapDrawing';
import { getViewportTransform } from './mapTransform';
import { useMapGesture, type AreaDragGesture } from './useMapGesture';
import type { MapViewport } from './useMapViewport';
import { ZoomControls } from './ZoomControls';

interface MapCanvasProps extends MapContent {
  mapViewport: MapViewport;
  areaDrag?: AreaDragGesture;
  /** Drawn above the map, in the view's own coordinates. */
  children?: ReactNode;
}

/**
 * The zoomable map. A gesture only transforms the last drawing, on the UI thread. React redraws
 * when the gesture ends or outruns the drawing, so the map is sharp at any zoom.
 */
export function MapCanvas({
  mapViewport,
  areaDrag,
  children,
  ...content
}: MapCanvasProps): ReactElement {
  const { frame, liveViewport, drawnViewport, onLayout } = mapViewport;
  const gesture = useMapGesture({ mapViewport, areaDrag, ...content });
  const liveTransform = useAnimatedStyle(() => ({
    transform: getViewportTransform(liveViewport.get()),
  }));

  return (
    <View testID="map-canvas" onLayout={onLayout} style={styles.canvas}>
      <GestureDetector gesture={gesture}>
        <View role="radiogroup" aria-label={mapText.map} collapsable={false} style={styles.canvas}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.layer, liveTransform]}>
            {drawnViewport && <MapDrawing {...content} frame={frame} viewport={drawnViewport} />}
          </Animated.View>
          {drawnViewport && children}
        </View>
      </GestureDetector>
      <ZoomControls {...mapViewport} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  layer: { transformOrigin: 'left top' },
});
