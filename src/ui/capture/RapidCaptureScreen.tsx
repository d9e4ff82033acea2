import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Destination } from '@/core/destinations';
import type { LabelResolution } from '@/core/labels/labelLink';
import { useRepositories } from '@/hooks/useRepositories';
import { captureText } from '@/i18n/capture';
import { photoText } from '@/i18n/photos';
import { recordText } from '@/i18n/records';
import { CameraScreen } from '@/ui/camera/CameraScreen';
import { useScanFeedback } from '@/ui/camera/useScanFeedback';
import { ListRow, RowGroup, showToast } from '@/ui/components';
import { goBack } from '@/ui/navigation/goBack';
import { routes } from '@/ui/navigation/routes';
import { LocationLine, LocationPicker, NoUnitScreen, useLocationChoice } from '@/ui/records';

import { ShutterBar } from './ShutterBar';
import { useRapidCapture } from './useRapidCapture';

export function RapidCaptureScreen({ parentId }: { parentId?: string }): ReactElement {
  const { destination, selectDestination } = useLocationChoice('item', parentId);
  if (!destination) return <NoUnitScreen title={captureText.title} />;
  return <RapidCaptureCamera destination={destination} onSelectDestination={selectDestination} />;
}

interface RapidCaptureCameraProps {
  destination: Destination;
  onSelectDestination: (id: string) => void;
}

function RapidCaptureCamera({
  destination,
  onSelectDestination,
}: RapidCaptureCameraProps): ReactElement {
  const { access } = useRepositories();
  const feedback = useScanFeedback();
  const capture = useRapidCapture(destination, feedback);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleScan(resolution: LabelResolution): void {
    // Photographed items can carry QR codes of their own.
    if (resolution.status === 'foreign_code') return;
    if (resolution.status !== 'found') {
      feedback.reportLabelProblem(resolution);
    } else if (!access.canEdit(resolution.container.id)) {
      feedback.reportFailure(recordText.viewOnly, recordText.viewOnlyMessage);
    } else if (resolution.container.id !== destination.id) {
      onSelectDestination(resolution.container.id);
      feedback.reportSuccess(captureText.switched(resolution.container.labelId));
    }
  }

  function finishCapture(): void {
    goBack();
    if (capture.itemIds.length === 0) return;
    showToast({
      message: captureText.addedCount(capture.itemIds.length),
      action: {
        label: captureText.nameItems,
        onPress: () => router.navigate(routes.unnamedItems()),
      },
    });
  }

  return (
    <CameraScreen
      title={captureText.title}
      header="close"
      isScanPaused={isPickerOpen}
      onScan={handleScan}
      onCameraChange={capture.setCamera}
      hint={captureText.hint}
      notice={capture.notice ?? feedback.notice}
      fallbackAction={
        capture.pickFromGallery && {
          label: photoText.chooseFromGallery,
          onPress: capture.pickFromGallery,
        }
      }
    >
      <RowGroup>
        <ListRow
          caption={captureText.destination}
          title={<LocationLine location={destination.location} />}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <ShutterBar
        itemIds={capture.itemIds}
        canTakeShot={capture.canTakeShot}
        isTakingShot={capture.isTakingShot}
        onTakeShot={capture.takeShot}
        onDone={finishCapture}
      />
      <LocationPicker
        isVisible={isPickerOpen}
        recordType="item"
        selectedId={destination.id}
        onSelect={onSelectDestination}
        onClose={() => setIsPickerOpen(false)}
      />
    </CameraScreen>
  );
}
