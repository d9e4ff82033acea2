import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getLocationName, LOCATION_SEPARATOR, type LocationNames } from '@/i18n/records';
import { AppText, HighlightedText, type TextRange } from '@/ui/components';
import { createThemedStyles, radii, spacing } from '@/ui/theme';

import { LabelId } from './LabelId';

/** Returns the parts of `text` that match a search. */
export type MatchFinder = (text: string) => readonly TextRange[];

interface LocationLineProps {
  location: LocationNames;
  size?: 'regular' | 'large';
  /** Puts the unit's name before the area's. A long unit name is truncated, not the area's. */
  showsUnit?: boolean;
  findMatches?: MatchFinder;
}

/** The one rendering of a location: color dot, area and Label ID. */
export function LocationLine({
  location,
  size = 'regular',
  showsUnit = false,
  findMatches,
}: LocationLineProps): ReactElement {
  const styles = useStyles();
  const isLarge = size === 'large';
  const variant = isLarge ? 'location' : 'bodyMedium';
  const name = getLocationName(location);
  return (
    <View style={styles.line}>
      <View style={[styles.area, showsUnit && styles.wrapping]}>
        <View style={styles.dotFrame}>
          <AreaDot color={location.area?.color} />
        </View>
        {showsUnit && (
          <>
            <AppText variant={variant} numberOfLines={1} style={styles.unitName}>
              {location.unit.name}
            </AppText>
            <AppText variant={variant}>{LOCATION_SEPARATOR}</AppText>
          </>
        )}
        <HighlightedText
          text={name}
          ranges={findMatches?.(name)}
          variant={variant}
          numberOfLines={isLarge ? 4 : 2}
          style={styles.areaName}
        />
      </View>
      {location.container && (
        <LabelId text={location.container.labelId} size={isLarge ? 'medium' : 'small'} />
      )}
    </View>
  );
}

/** Without a `color`, draws the gray dot that stands for Unsorted. */
export function AreaDot({ color }: { color: string | undefined }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, color !== undefined && { backgroundColor: color }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  area: { maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline' },
  wrapping: { flexWrap: 'wrap' },
  unitName: { maxWidth: 160 },
  areaName: { flexShrink: 1 },
  dotFrame: { marginRight: spacing.sm },
  dot: { width: 12, height: 12, borderRadius: radii.label, backgroundColor: colors.controlBorder },
}));
