import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Size } from '@/core/layout/viewport';
import { AppText } from '@/ui/components';
import { fontFamilies, spacing } from '@/ui/theme';

const LINE_HEIGHT = 17;
const MIN_TEXT_WIDTH = 24;
/** A narrower label omits its detail, or turns upright if its area is tall. */
const MIN_DETAIL_WIDTH = 48;
/** A narrower label sets its name smaller and on one line. */
const MIN_REGULAR_WIDTH = 64;

/** Text on the map cannot grow with its area. The list repeats it at the full text size. */
export const MAX_MAP_FONT_SCALE = 1.3;

interface AreaLabelProps extends Size {
  name: string;
  detail: string;
}

/** As much of an area's name and detail as fits in `width` × `height` points. */
export function AreaLabel({ name, detail, width, height }: AreaLabelProps): ReactElement | null {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_MAP_FONT_SCALE);
  const isRotated = width - spacing.sm < MIN_DETAIL_WIDTH && height > 1.5 * width;
  const textWidth = (isRotated ? height : width) - spacing.sm;
  const lineCount = Math.floor(((isRotated ? width : height) - 2) / (LINE_HEIGHT * fontScale));
  if (lineCount < 1 || textWidth < MIN_TEXT_WIDTH) return null;

  const hasDetail = lineCount > 1 && textWidth >= MIN_DETAIL_WIDTH;
  const isCompact = textWidth < MIN_REGULAR_WIDTH;
  // A single word is truncated, because wrapping would break it at an arbitrary letter.
  const nameLineCount =
    hasDetail && !isCompact && name.includes(' ') ? Math.min(lineCount - 1, 3) : 1;
  return (
    <View style={[{ width: textWidth }, isRotated && labelStyles.rotated]}>
      <AppText
        numberOfLines={nameLineCount}
        maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
        style={[labelStyles.name, isCompact && labelStyles.compactName]}
      >
        {name}
      </AppText>
      {hasDetail && (
        <AppText
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
          style={labelStyles.detail}
        >
          {detail}
        </AppText>
      )}
    </View>
  );
}

const lineStyle = { lineHeight: LINE_HEIGHT, textAlign: 'center' } as const;

export const labelStyles = StyleSheet.create({
  name: { ...lineStyle, fontFamily: fontFamilies.bold, fontSize: 14 },
  compactName: { fontSize: 12 },
  detail: { ...lineStyle, fontFamily: fontFamilies.regular, fontSize: 12 },
  rotated: { transform: [{ rotate: '-90deg' }] },
});
