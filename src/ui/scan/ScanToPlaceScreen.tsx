import { FlashList } from '@shopify/flash-list';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelResolution } from '@/core/labels/labelLink';
import type { Container } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { commonText } from '@/i18n/common';
import { scanToPlaceText } from '@/i18n/scan';
import { CameraScreen } from '@/ui/camera/CameraScreen';
import { useScanFeedback } from '@/ui/camera/useScanFeedback';
import { AppText, Button, ButtonRow, PressableOpacity } from '@/ui/components';
import { MiniMap } from '@/ui/map/MiniMap';
import { goBack } from '@/ui/navigation/goBack';
import { LabelId, LocationLine, MissingRecordScreen, ViewOnlyScreen } from '@/ui/records';
import { MIN_TOUCH_TARGET, spacing } from '@/ui/theme';

import { usePlacements } from './usePlacements';

const MINI_MAP_SIZE = 60;

export function ScanToPlaceScreen({ areaId }: { areaId: string }): ReactElement {
  // Scanning involves no touch, so the screen would lock between two boxes.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const inventory = useInventory();
  const { canEdit } = useUnitAccess(areaId);
  const feedback = useScanFeedback();
  const { placedCount, placeContainer, undoLastPlacement } = usePlacements(areaId, feedback);
  const location = inventory.getLocation(areaId);
  if (location?.area?.id !== areaId) return <MissingRecordScreen />;
  if (!canEdit) return <ViewOnlyScreen />;
  const { unit } = location;

  function handleScan(resolution: LabelResolution): void {
    if (resolution.status === 'found') void placeContainer(resolution.container);
    else feedback.reportLabelProblem(resolution);
  }

  return (
    <CameraScreen
      title={scanToPlaceText.title}
      header="close"
      onScan={handleScan}
      hasReticle
      hint={scanToPlaceText.hint}
      notice={feedback.notice}
    >
      <View style={styles.summary}>
        <View style={styles.summaryText}>
          <AppText variant="location">{scanToPlaceText.placedCount(placedCount)}</AppText>
          <LocationLine location={location} />
        </View>
        <MiniMap
          unit={unit}
          areas={inventory.listChildren(unit.id, 'area')}
          highlightedAreaId={areaId}
          width={MINI_MAP_SIZE}
          height={MINI_MAP_SIZE}
        />
      </View>
      <UnplacedContainers
        containers={inventory.listChildren(unit.id, 'container')}
        onPlace={placeContainer}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={commonText.undo}
          isDisabled={placedCount === 0}
          onPress={undoLastPlacement}
        />
        <Button label={commonText.done} onPress={goBack} />
      </ButtonRow>
    </CameraScreen>
  );
}

interface UnplacedContainersProps {
  containers: readonly Container[];
  onPlace: (container: Container) => void;
}

/** A tap places a container too, which serves boxes that have only a handwritten label. */
function UnplacedContainers({ containers, onPlace }: UnplacedContainersProps): ReactElement {
  if (containers.length === 0) {
    return <AppText variant="secondary">{scanToPlaceText.allPlaced}</AppText>;
  }
  return (
    <View>
      <AppText variant="secondary">{scanToPlaceText.unplacedCount(containers.length)}</AppText>
      <FlashList
        horizontal
        data={containers}
        keyExtractor={(container) => container.id}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item: container }) => (
          <PressableOpacity
            aria-label={scanToPlaceText.place(container.labelId)}
            onPress={() => onPlace(container)}
            style={styles.container}
          >
            <LabelId text={container.labelId} size="medium" />
          </PressableOpacity>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryText: { flex: 1, gap: 2 },
  container: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: 200,
    justifyContent: 'center',
    paddingRight: spacing.sm,
  },
});
