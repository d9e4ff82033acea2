import { Children, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/ui/theme';

/** A bordered surface with padding and gaps between its children. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.surface, styles.first, styles.last, styles.padded, style]}
    />
  );
}

/** A card of rows with a separator between its children. */
export function RowGroup({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.surface, styles.first, styles.last, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separator}>
            {row}
          </View>
        ))}
    </View>
  );
}

interface GroupedRowProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One segment of a card, so that the rows of a virtualized list look like a `RowGroup`. */
export function GroupedRow({
  isFirst,
  isLast,
  style,
  ...viewProps
}: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.surface, isFirst && styles.first, isLast && styles.last, style]}
    />
  );
}

export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  separator: { borderTopWidth: 1, borderColor: colors.border },
}));
