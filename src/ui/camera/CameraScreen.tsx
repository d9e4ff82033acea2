import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LabelResolution } from '@/core/labels/labelLink';
import { cameraText } from '@/i18n/scan';
import { Banner, IconButton, Screen, useBottomBarRegistration, type Action } from '@/ui/components';
import { ColorSchemeOverride, darkColors, radii, spacing } from '@/ui/theme';

import { CameraOverlay } from './CameraOverlay';
import { CameraPreview, type Camera } from './CameraPreview';
import { CameraUnavailable } from './CameraUnavailable';
import { useCameraAccess } from './useCameraAccess';
import type { CameraNotice } from './useScanFeedback';
import { useScanHandler } from './useScanHandler';

interface CameraScreenProps {
  title: string;
  header: 'tab' | 'close';
  /** Ignores labels, as while a sheet covers the camera. */
  isScanPaused?: boolean;
  onScan: (resolution: LabelResolution) => void;
  /** Receives the camera once it can take a picture, and null when it is released. Must be stable. */
  onCameraChange?: (camera: Camera | null) => void;
  hasReticle?: boolean;
  hint: string;
  /** Replaces `hint`. It also shows without a camera. */
  notice: CameraNotice | undefined;
  /** Offered in place of the picture while the camera is denied or has failed. */
  fallbackAction?: Action;
  /** The controls under the picture. They also show without a camera. */
  children: ReactNode;
}

/** A dark screen around the back camera, which runs only while the user can see it. */
export function CameraScreen({
  title,
  header,
  isScanPaused = false,
  onScan,
  onCameraChange,
  hasReticle = false,
  hint,
  notice,
  fallbackAction,
  children,
}: CameraScreenProps): ReactElement {
  const { permissionStatus, requestPermission, isOnScreen } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const { handleBarcode, handleCameraStart } = useScanHandler((resolution) => {
    if (!isScanPaused) onScan(resolution);
  });
  const registerControlsLayout = useBottomBarRegistration();
  const status = hasFailed ? 'failed' : permissionStatus;

  return (
    <ColorSchemeOverride value="dark">
      {isOnScreen && <StatusBar style="light" />}
      <Screen
        title={title}
        header={header}
        layout="fixed"
        actions={
          status === 'granted' && (
            <View style={styles.torchButton}>
              <IconButton
                icon={Flashlight}
                label={isTorchOn ? cameraText.turnTorchOff : cameraText.turnTorchOn}
                variant={isTorchOn ? 'filled' : 'outlined'}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            </View>
          )
        }
      >
        <View style={styles.viewfinder}>
          {status === 'granted' && isOnScreen && (
            <CameraPreview
              isTorchOn={isTorchOn}
              onBarcodeScanned={handleBarcode}
              onCameraReady={handleCameraStart}
              onCameraChange={onCameraChange}
              onMountError={() => setHasFailed(true)}
            />
          )}
          {status === 'granted' ? (
            <CameraOverlay hasReticle={hasReticle} hint={notice ? undefined : hint} />
          ) : (
            <CameraUnavailable
              status={status}
              fallbackAction={fallbackAction}
              onRequestPermission={requestPermission}
              onRetry={() => setHasFailed(false)}
            />
          )}
          {notice && (
            <ScrollView
              style={styles.notice}
              contentContainerStyle={styles.noticeContent}
              alwaysBounceVertical={false}
            >
              <Banner {...notice} />
            </ScrollView>
          )}
        </View>
        <ScrollView
          onLayout={registerControlsLayout}
          style={styles.controls}
          contentContainerStyle={styles.controlsContent}
          alwaysBounceVertical={false}
        >
          {children}
        </ScrollView>
      </Screen>
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  torchButton: { paddingRight: spacing.md },
  viewfinder: {
    flex: 1,
    justifyContent: 'flex-end',
    minHeight: 200,
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: darkColors.surface,
  },
  notice: { flexGrow: 0 },
  noticeContent: { padding: spacing.md },
  controls: { flexGrow: 0, maxHeight: '55%' },
  controlsContent: { gap: spacing.md, padding: spacing.lg },
});
