import { act, screen } from '@testing-library/react-native';
import type { CameraViewProps } from 'expo-camera';
import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

const CAMERA_TEST_ID = 'fake-camera';
const GRANTED = { granted: true, status: 'granted', canAskAgain: true, expires: 'never' };
const DENIED = { ...GRANTED, granted: false, status: 'denied', canAskAgain: false };

let permission = GRANTED;
let pictureCount = 0;

const getPermission = async () => permission;

export const takePictureAsync = jest.fn(async () => ({
  uri: `file:///picture-${++pictureCount}.jpg`,
}));

function CameraView({ ref, onCameraReady, ...props }: CameraViewProps & { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  const reportReady = useEffectEvent(() => onCameraReady?.());
  useEffect(() => void reportReady(), []);
  return <View {...props} testID={CAMERA_TEST_ID} />;
}

/** Replaces expo-camera in screen tests. */
export const fakeCameraModule = {
  CameraView,
  useCameraPermissions: () => [permission, getPermission, getPermission],
};

/** Call this before rendering. Every test starts with the permission granted. */
export function setCameraPermission(status: 'granted' | 'denied') {
  permission = status === 'granted' ? GRANTED : DENIED;
}

/** Returns the mounted camera, whose props are those of `CameraView`, or null. */
export function queryCamera() {
  return screen.queryByTestId(CAMERA_TEST_ID, { includeHiddenElements: true });
}

export async function scanQrCode(data: string) {
  const camera = await screen.findByTestId(CAMERA_TEST_ID, { includeHiddenElements: true });
  await act(async () => camera.props.onBarcodeScanned?.({ type: 'qr', data }));
}
