import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { DeviceEvents } from '@/services/device/deviceServices';

export const nativeDeviceEvents: DeviceEvents = {
  subscribeToNetwork(listener) {
    // `isInternetReachable` would report a server on a network without internet as offline.
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` while a system dialog or the app switcher covers the running app.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
