import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { importText } from '@/i18n/import';
import { AppText, SectionHeading } from '@/ui/components';
import { createThemedStyles, radii, spacing } from '@/ui/theme';

/** Shows what an importable spreadsheet looks like. */
export function ExampleTable(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SectionHeading title={importText.exampleTitle} />
      <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.grow}>
        {importText.exampleColumns.map(({ header, cells }) => (
          <View key={header} accessible style={styles.grow}>
            <AppText variant="label" style={styles.header}>
              {header}
            </AppText>
            {cells.map((text) => (
              <View key={text} style={styles.cell}>
                <AppText variant="secondary">{text}</AppText>
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
      <AppText variant="secondary">{importText.exampleHint}</AppText>
    </>
  );
}

const CELL_PADDING = { paddingHorizontal: spacing.md, paddingVertical: spacing.sm };

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexGrow: 0,
    flexShrink: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  grow: { flexGrow: 1 },
  header: { ...CELL_PADDING, backgroundColor: colors.surfaceMuted },
  cell: { ...CELL_PADDING, borderTopWidth: 1, borderColor: colors.border },
}));
