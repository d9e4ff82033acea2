import { useState, type ReactElement } from 'react';

import { StorageError } from '@/db/keyValueStorage';
import { startupText } from '@/i18n/startup';
import { AppText, Button, ErrorState, Screen } from '@/ui/components';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app, so that unreadable data never looks like an empty inventory. */
export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  const isNewerFormat = error instanceof StorageError && error.code === 'newer_format';

  return (
    <Screen header="none">
      <ErrorState
        title={isNewerFormat ? startupText.newerFormatTitle : startupText.unreadableTitle}
        message={isNewerFormat ? startupText.newerFormatMessage : startupText.unreadableMessage}
        onRetry={onRetry}
      >
        {areDetailsVisible ? (
          <AppText selectable variant="caption">
            {String(error)}
          </AppText>
        ) : (
          <Button
            variant="text"
            label={startupText.showDetails}
            onPress={() => setAreDetailsVisible(true)}
          />
        )}
      </ErrorState>
    </Screen>
  );
}
