import { useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { showError } from '@/ui/feedback';

interface CameraAccess {
  /** `blocked` can only be changed in the system settings. */
  permissionStatus: 'loading' | 'granted' | 'requestable' | 'blocked';
  requestPermission: () => void;
  /** Whether the screen is focused and the app is in the foreground. */
  isOnScreen: boolean;
}

/** Asks for the camera on mount, and reads the permission again whenever the screen reappears. */
export function useCameraAccess(): CameraAccess {
  const { deviceEvents } = useServices();
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });
  const [isInForeground, setIsInForeground] = useState(true);
  const isOnScreen = useIsFocused() && isInForeground;
  const isRefused = permission?.granted === false;

  useEffect(() => deviceEvents.subscribeToForeground(setIsInForeground), [deviceEvents]);

  useEffect(() => {
    if (isOnScreen && isRefused) getPermission().catch(showError);
  }, [isOnScreen, isRefused, getPermission]);

  function getPermissionStatus(): CameraAccess['permissionStatus'] {
    if (!permission) return 'loading';
    if (permission.granted) return 'granted';
    return permission.canAskAgain ? 'requestable' : 'blocked';
  }

  return {
    permissionStatus: getPermissionStatus(),
    requestPermission: () => void requestPermission().catch(showError),
    isOnScreen,
  };
}
