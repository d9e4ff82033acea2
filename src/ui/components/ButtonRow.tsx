import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useFontScale } from '@/ui/theme';

const MIN_CELL_WIDTH = 104;

/** Gives its children equal widths, and stacks them when large text leaves too little width. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const fontScale = useFontScale();
  const cellStyle = [styles.cell, { flexBasis: MIN_CELL_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  cell: { flexGrow: 1, justifyContent: 'center' },
});
