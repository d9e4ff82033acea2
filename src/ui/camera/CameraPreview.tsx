import { CameraView, type BarcodeSettings, type CameraViewProps } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

interface CameraPreviewProps extends Pick<CameraViewProps, 'onBarcodeScanned' | 'onMountError'> {
  isTorchOn: boolean;
  onCameraReady: () => void;
  onCameraChange?: (camera: CameraView | null) => void;
}

/** One camera session. Unmounting releases the camera; the `active` prop does so only on iOS. */
export function CameraPreview({
  isTorchOn,
  onCameraReady,
  onCameraChange,
  ...eventProps
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    onCameraChange?.(cameraRef.current);
    return () => onCameraChange?.(null);
  }, [isReady, onCameraChange]);

  return (
    <CameraView
      {...eventProps}
      ref={cameraRef}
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
