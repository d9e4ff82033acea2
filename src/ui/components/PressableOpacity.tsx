import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY } from '@/ui/theme';

interface PressableOpacityProps extends PressableProps {
  /** Called without the event, which an optional parameter would otherwise receive. */
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An unstyled button that dims while it is pressed. */
export function PressableOpacity({
  onPress,
  style,
  ...pressableProps
}: PressableOpacityProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
