import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AREA_COLORS } from '@/core/records';
import { welcomeText } from '@/i18n/welcome';
import { Card, HighlightedText, Icon } from '@/ui/components';
import { MiniMap } from '@/ui/map/MiniMap';
import { LabelId } from '@/ui/records';
import { spacing } from '@/ui/theme';

const MIN_MAP_HEIGHT = 100;
const MAX_MAP_HEIGHT = 320;
/** The height of everything else on the Welcome screen, at the default text size. */
const RESERVED_HEIGHT = 560;

const [BLUE, GREEN, ORANGE, PURPLE, YELLOW, TEAL] = AREA_COLORS;
const UNIT = { widthFt: 10, lengthFt: 12, gridFt: 1, doorSide: 'bottom' } as const;
const AREAS = [
  { id: 'back-left', color: PURPLE, bounds: { x: 0, y: 0, w: 6, h: 3 } },
  { id: 'back-right', color: ORANGE, bounds: { x: 6, y: 0, w: 4, h: 3 } },
  { id: 'middle-left', color: GREEN, bounds: { x: 0, y: 3, w: 4, h: 4 } },
  { id: 'middle-right', color: BLUE, bounds: { x: 6, y: 4, w: 4, h: 4 } },
  { id: 'front-left', color: TEAL, bounds: { x: 0, y: 8, w: 3, h: 4 } },
  { id: 'front-right', color: YELLOW, bounds: { x: 7, y: 9, w: 3, h: 3 } },
];

/** A search result and its area on the map. It is omitted where it would displace the text. */
export function WelcomeIllustration(): ReactElement | null {
  const { height, fontScale } = useWindowDimensions();
  const mapHeight = Math.min(height - RESERVED_HEIGHT * fontScale, MAX_MAP_HEIGHT);
  if (mapHeight < MIN_MAP_HEIGHT) return null;

  const { itemName, matchedText, labelId } = welcomeText.example;
  const matchStart = itemName.indexOf(matchedText);

  return (
    <View aria-hidden style={styles.illustration}>
      <MiniMap
        unit={UNIT}
        areas={AREAS}
        highlightedAreaId="middle-right"
        width={(mapHeight * UNIT.widthFt) / UNIT.lengthFt}
        height={mapHeight}
      />
      <Card style={styles.result}>
        <Icon icon={Search} size={20} />
        <HighlightedText
          variant="bodyStrong"
          text={itemName}
          ranges={[{ start: matchStart, end: matchStart + matchedText.length }]}
          style={styles.itemName}
        />
        <LabelId text={labelId} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', gap: spacing.md },
  result: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  itemName: { flexShrink: 1 },
});
