import { CameraView, type BarcodeSettings, type CameraViewProps } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

/**
 * The picture is rotated and compressed later. `skipProcessing` spares Android from decoding and
 * encoding it at full size before the next shot; iOS always encodes it, at `quality`.
 */
const PICTURE_OPTIONS = { skipProcessing: true, quality: 0.9 };

export interface Camera {
  /** Resolves to the URI of a JPEG in the cache. Rejects if the camera is released first. */
  takePicture: () => Promise<string>;
}

interface CameraPreviewProps extends Pick<CameraViewProps, 'onBarcodeScanned' | 'onMountError'> {
  isTorchOn: boolean;
  onCameraReady: () => void;
  onCameraChange?: (camera: Camera | null) => void;
}

/** One camera session. Unmounting releases the camera; the `active` prop does so only on iOS. */
export function CameraPreview({
  isTorchOn,
  onCameraReady,
  onCameraChange,
  ...eventProps
}: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const view = viewRef.current;
    if (!isReady || !view || !onCameraChange) return;
    let rejectPicture: ((error: Error) => void) | undefined;
    onCameraChange({
      takePicture: () =>
        new Promise((resolve, reject) => {
          rejectPicture = reject;
          view.takePictureAsync(PICTURE_OPTIONS).then(({ uri }) => resolve(uri), reject);
        }),
    });
    return () => {
      // Android never settles a picture whose view is destroyed before the file is written.
      rejectPicture?.(new Error('The camera was released during takePictureAsync'));
      onCameraChange(null);
    };
  }, [isReady, onCameraChange]);

  return (
    <CameraView
      {...eventProps}
      ref={viewRef}
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      enableTorch={isReady && isTorchOn}
      onCameraReady={() => {
        setIsReady(true);
        onCameraReady();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
