import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  AREA_LABEL_TYPE,
  computeAreaLabelLayout,
  type AreaLabelContent,
} from '@/core/layout/areaLabelLayout';
import { AppText } from '@/ui/components';
import { fontFamilies } from '@/ui/theme';

/** Text on the map cannot grow with its area. The list repeats it at the full text size. */
export const MAX_MAP_FONT_SCALE = 1.3;

export function AreaLabel(content: AreaLabelContent): ReactElement | null {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_MAP_FONT_SCALE);
  const layout = computeAreaLabelLayout(content, fontScale);
  if (!layout) return null;

  return (
    <View style={[{ width: layout.textWidth }, layout.isRotated && labelStyles.rotated]}>
      <AppText
        numberOfLines={layout.nameLineCount}
        maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
        style={[labelStyles.name, { fontSize: layout.nameFontSize }]}
      >
        {content.name}
      </AppText>
      {layout.hasDetail && (
        <AppText
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
          style={labelStyles.detail}
        >
          {content.detail}
        </AppText>
      )}
    </View>
  );
}

const { fontSize, smallFontSize, lineHeight } = AREA_LABEL_TYPE;
const lineStyle = { lineHeight, textAlign: 'center' } as const;

export const labelStyles = StyleSheet.create({
  name: { ...lineStyle, fontFamily: fontFamilies.bold, fontSize },
  detail: { ...lineStyle, fontFamily: fontFamilies.regular, fontSize: smallFontSize },
  rotated: { transform: [{ rotate: '-90deg' }] },
});
