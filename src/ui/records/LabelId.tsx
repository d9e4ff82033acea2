import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/ui/components';
import { createThemedStyles, fontFamilies, radii, spacing } from '@/ui/theme';

const TEXT_VARIANTS = { small: 'caption', medium: 'bodyStrong', large: 'location' } as const;
/** A `large` label with longer text uses the `medium` font size. */
const MAX_LARGE_TEXT_LENGTH = 16;

interface LabelIdProps {
  text: string;
  /** A `large` label shows its whole text; the other sizes truncate it to one line. */
  size?: keyof typeof TEXT_VARIANTS;
  style?: StyleProp<ViewStyle>;
}

export function LabelId({ text, size = 'small', style }: LabelIdProps): ReactElement {
  const styles = useStyles();
  const textSize = size === 'large' && text.length > MAX_LARGE_TEXT_LENGTH ? 'medium' : size;
  return (
    <View style={[styles.label, styles[size], style]}>
      <AppText
        variant={TEXT_VARIANTS[textSize]}
        color="labelText"
        ellipsizeMode="middle"
        numberOfLines={size === 'large' ? undefined : 1}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    maxWidth: '100%',
    flexShrink: 1,
    borderBottomWidth: 1,
    borderColor: colors.labelEdge,
    borderRadius: radii.label,
    backgroundColor: colors.labelBackground,
  },
  small: { paddingHorizontal: 6, paddingVertical: 2 },
  medium: { paddingHorizontal: spacing.sm, paddingVertical: 3 },
  large: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  text: { fontFamily: fontFamilies.extraBold, letterSpacing: 0.5 },
}));
