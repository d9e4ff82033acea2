import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreferences } from '@/hooks/usePreferences';
import { layoutEditorText } from '@/i18n/map';
import { formatLength } from '@/i18n/measurement';
import { AppText, Icon, ListRow, RowGroup, type ListRowProps } from '@/ui/components';
import { AreaPicker } from '@/ui/map/AreaPicker';
import { describeMapArea, type MapArea } from '@/ui/map/MapDrawing';
import { AreaDot } from '@/ui/records';
import { centeredColumnStyle, spacing } from '@/ui/theme';

interface SelectedAreaCardProps {
  areas: readonly MapArea[];
  selectedArea: MapArea | undefined;
  gridFt: number;
  onChoose: (area: MapArea) => void;
  onEdit: (area: MapArea) => void;
}

/** Opens the form of the selected area, or a list to select one from. */
export function SelectedAreaCard({
  areas,
  selectedArea,
  gridFt,
  onChoose,
  onEdit,
}: SelectedAreaCardProps): ReactElement {
  const { lengthUnit } = usePreferences();
  const [isListOpen, setIsListOpen] = useState(false);

  if (areas.length === 0) {
    return (
      <TwoLineCard title={layoutEditorText.emptyTitle} subtitle={layoutEditorText.emptyHint} />
    );
  }
  if (selectedArea) {
    return (
      <TwoLineCard
        aria-label={layoutEditorText.editAreaNamed(selectedArea.name)}
        leading={<AreaDot color={selectedArea.color} />}
        title={selectedArea.name}
        subtitle={layoutEditorText.areaSummary(
          selectedArea.detail,
          formatLength(gridFt, lengthUnit),
        )}
        trailing={<Icon icon={Pencil} />}
        onPress={() => onEdit(selectedArea)}
      />
    );
  }
  return (
    <>
      <TwoLineCard
        hasChevron
        title={layoutEditorText.noSelectionTitle}
        subtitle={layoutEditorText.noSelectionHint}
        onPress={() => setIsListOpen(true)}
      />
      <AreaPicker
        isVisible={isListOpen}
        title={layoutEditorText.noSelectionTitle}
        areas={areas}
        describeArea={describeMapArea}
        onSelect={onChoose}
        onClose={() => setIsListOpen(false)}
      />
    </>
  );
}

/** Has one height for any text, so selecting an area never resizes the map during a drag. */
function TwoLineCard({ title, subtitle, ...rowProps }: ListRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <RowGroup>
        <ListRow
          {...rowProps}
          title={
            <AppText variant="bodyStrong" numberOfLines={1}>
              {title}
            </AppText>
          }
          subtitle={
            <AppText variant="secondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          }
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...centeredColumnStyle,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
