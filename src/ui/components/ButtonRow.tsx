import {
  Children,
  cloneElement,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useFontScale } from '@/ui/theme';

import { Button, type ButtonProps } from './Button';

const MIN_CELL_WIDTH = 104;

/** Gives its children equal widths, and stacks them when large text leaves too little width. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const fontScale = useFontScale();
  const cellStyle = [styles.cell, { flexBasis: MIN_CELL_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={cellStyle}>{stretchButton(child)}</View>,
      )}
    </View>
  );
}

/** Keeps the buttons of a line equally tall when the label of one wraps. */
function stretchButton(child: ReactNode): ReactNode {
  return isValidElement<ButtonProps>(child) && child.type === Button
    ? cloneElement(child, { style: [styles.button, child.props.style] })
    : child;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  cell: { flexGrow: 1, justifyContent: 'center' },
});
