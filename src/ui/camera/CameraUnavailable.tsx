import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { cameraText } from '@/i18n/scan';
import { Button, EmptyState, ErrorState, LoadingState, type Action } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

interface CameraUnavailableProps {
  status: 'loading' | 'requestable' | 'blocked' | 'failed';
  fallbackAction: Action | undefined;
  onRequestPermission: () => void;
  onRetry: () => void;
}

export function CameraUnavailable({
  status,
  fallbackAction,
  onRequestPermission,
  onRetry,
}: CameraUnavailableProps): ReactElement {
  const settingsAction = useAsyncAction(useServices().openSystemSettings);
  const fallbackButton = fallbackAction && <Button variant="secondary" {...fallbackAction} />;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === 'loading' && <LoadingState />}
      {status === 'requestable' && (
        <EmptyState
          icon={Camera}
          title={cameraText.permissionTitle}
          message={cameraText.permissionMessage}
          action={{ label: cameraText.allow, onPress: onRequestPermission }}
        >
          {fallbackButton}
        </EmptyState>
      )}
      {status === 'blocked' && (
        <EmptyState
          icon={CameraOff}
          title={cameraText.blockedTitle}
          message={cameraText.blockedMessage}
          action={{ label: cameraText.openSettings, onPress: settingsAction.run }}
        >
          {fallbackButton}
        </EmptyState>
      )}
      {status === 'failed' && (
        <ErrorState
          title={cameraText.failedTitle}
          message={cameraText.failedMessage}
          onRetry={onRetry}
        >
          {fallbackButton}
        </ErrorState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
