import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { CORNERS, getCornerPoint, type Corner } from '@/core/layout/areaDrag';
import { clipBounds, insetBounds } from '@/core/layout/planGeometry';
import { clamp } from '@/core/layout/snapping';
import { getViewBounds, toScreenBounds } from '@/core/layout/viewport';
import type { Bounds } from '@/core/records';
import { usePreferences } from '@/hooks/usePreferences';
import { formatSize } from '@/i18n/measurement';
import { AppText } from '@/ui/components';
import { AREA_CORNER_RADIUS, getAreaAppearance, tintSurface } from '@/ui/map/areaAppearance';
import { labelStyles, MAX_MAP_FONT_SCALE } from '@/ui/map/AreaLabel';
import { toBoundsStyle } from '@/ui/map/boundsStyle';
import type { MapArea } from '@/ui/map/MapDrawing';
import type { MapViewport } from '@/ui/map/useMapViewport';
import { createThemedStyles, spacing, useTheme } from '@/ui/theme';

import type { DragPreview } from './useAreaDrag';

const HANDLE_SIZE = 22;
const MIN_HANDLE_SCALE = 0.5;
const MIN_LABEL_SIZE = { width: 56, height: 40 };

// Unlike Text, a TextInput takes its content as a prop that the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface SelectionOverlayProps {
  area: MapArea;
  mapViewport: MapViewport;
  preview: DragPreview;
}

/** The selected area with its resize handles. It follows a drag without a React render. */
export function SelectionOverlay({
  area: { id, name, color, bounds: draftBounds, isInvalid: isDraftInvalid = false },
  mapViewport: { frame, liveViewport },
  preview: { areaId: previewAreaId, bounds: previewBounds, isValid: isPreviewValid },
}: SelectionOverlayProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { lengthUnit } = usePreferences();
  const { fill, stroke, strokeWidth } = getAreaAppearance(colors, color, 'selected');
  const invalidFill = tintSurface(colors, colors.danger, 0.35);
  const invalidStroke = colors.danger;
  const clip = insetBounds(getViewBounds(frame), -HANDLE_SIZE);

  const bounds = useDerivedValue(() =>
    previewAreaId.get() === id ? previewBounds.get() : draftBounds,
  );
  const screenBounds = useDerivedValue(() => toScreenBounds(liveViewport.get(), bounds.get()));

  const areaStyle = useAnimatedStyle(() => {
    const isInvalid = previewAreaId.get() === id ? !isPreviewValid.get() : isDraftInvalid;
    return {
      ...toBoundsStyle(clipBounds(screenBounds.get(), clip)),
      backgroundColor: isInvalid ? invalidFill : fill,
      borderColor: isInvalid ? invalidStroke : stroke,
      borderStyle: isInvalid ? 'dashed' : 'solid',
      opacity: isInvalid ? 0.85 : 1,
    };
  });
  const labelStyle = useAnimatedStyle(() => {
    const { w, h } = screenBounds.get();
    return { opacity: w >= MIN_LABEL_SIZE.width && h >= MIN_LABEL_SIZE.height ? 1 : 0 };
  });
  const sizeProps = useAnimatedProps(() => {
    const text = formatSize(bounds.get().w, bounds.get().h, lengthUnit);
    return { text, defaultValue: text };
  });

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Animated.View
        testID="selected-area"
        style={[styles.area, { borderWidth: strokeWidth }, areaStyle]}
      >
        <Animated.View style={labelStyle}>
          <AppText
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
            style={[labelStyles.name, styles.name]}
          >
            {name}
          </AppText>
          <AnimatedTextInput
            readOnly
            tabIndex={-1}
            maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
            animatedProps={sizeProps}
            style={[labelStyles.detail, styles.size]}
          />
        </Animated.View>
      </Animated.View>
      {CORNERS.map((corner) => (
        <ResizeHandle key={corner} corner={corner} screenBounds={screenBounds} />
      ))}
    </View>
  );
}

interface ResizeHandleProps {
  corner: Corner;
  screenBounds: DerivedValue<Bounds>;
}

function ResizeHandle({ corner, screenBounds }: ResizeHandleProps): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const bounds = screenBounds.get();
    const { x, y } = getCornerPoint(bounds, corner);
    const fittingScale = Math.min(bounds.w, bounds.h) / (2 * HANDLE_SIZE);
    const scale = clamp(fittingScale, MIN_HANDLE_SCALE, 1);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return <Animated.View style={[styles.handle, positionStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    position: 'absolute',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: AREA_CORNER_RADIUS + 1,
  },
  name: { paddingHorizontal: spacing.xs / 2 },
  size: { padding: 0, color: colors.textPrimary },
  handle: {
    position: 'absolute',
    top: -HANDLE_SIZE / 2,
    left: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 3,
    borderColor: colors.textPrimary,
    borderRadius: HANDLE_SIZE / 2,
    backgroundColor: colors.surface,
  },
}));
