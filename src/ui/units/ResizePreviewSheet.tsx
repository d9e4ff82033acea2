import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Floor } from '@/core/layout/floor';
import type { UnitResize } from '@/core/layout/unitResize';
import type { Area } from '@/core/records';
import { usePreferences } from '@/hooks/usePreferences';
import { commonText } from '@/i18n/common';
import { describeLayoutProblem } from '@/i18n/map';
import { formatLength, formatSize } from '@/i18n/measurement';
import { resizePreviewText } from '@/i18n/units';
import {
  AppText,
  Banner,
  BottomBar,
  Button,
  GroupedRow,
  listContentStyle,
  Sheet,
} from '@/ui/components';
import { AreaRow } from '@/ui/map/AreaRow';
import { spacing } from '@/ui/theme';

import { ResizeDiagram } from './ResizeDiagram';

interface ResizePreviewSheetProps {
  oldFloor: Floor;
  resize: UnitResize<Area>;
  isSaving: boolean;
  onSave: () => void;
  onClose: () => void;
}

export function ResizePreviewSheet({
  oldFloor,
  resize: { floor, isGridRefined, areas, problems },
  isSaving,
  onSave,
  onClose,
}: ResizePreviewSheetProps): ReactElement {
  const { lengthUnit } = usePreferences();
  const [firstProblem] = problems;
  const invalidIds = new Set(problems.map(({ areaId }) => areaId));
  const rows = areas.map((area) => ({ ...area, isInvalid: invalidIds.has(area.id) }));

  const header = (
    <View style={styles.header}>
      {firstProblem ? (
        <Banner
          tone="danger"
          title={describeLayoutProblem(firstProblem, areas, lengthUnit)}
          message={resizePreviewText.invalidHint}
        />
      ) : (
        <AppText>{resizePreviewText.valid}</AppText>
      )}
      <ResizeDiagram oldFloor={oldFloor} newFloor={floor} scaledAreas={rows} />
      {isGridRefined && (
        <Banner message={resizePreviewText.gridRefined(formatLength(floor.gridFt, lengthUnit))} />
      )}
    </View>
  );

  return (
    <Sheet
      isVisible
      layout="fixed"
      title={resizePreviewText.title}
      onClose={onClose}
      footer={
        <BottomBar>
          <Button variant="secondary" label={resizePreviewText.changeSize} onPress={onClose} />
          <Button
            label={commonText.save}
            isDisabled={problems.length > 0}
            isLoading={isSaving}
            onPress={onSave}
          />
        </BottomBar>
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        tabIndex={0}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={header}
        renderItem={({ item: { name, color, bounds, oldBounds, isInvalid }, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
            <AreaRow
              area={{ name, color, bounds }}
              subtitle={resizePreviewText.oldSize(formatSize(oldBounds.w, oldBounds.h, lengthUnit))}
              trailing={
                <AppText variant="label" color={isInvalid ? 'danger' : 'textPrimary'}>
                  {isInvalid
                    ? resizePreviewText.doesNotFit
                    : formatSize(bounds.w, bounds.h, lengthUnit)}
                </AppText>
              }
            />
          </GroupedRow>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingBottom: spacing.md } });
