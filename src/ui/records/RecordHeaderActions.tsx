import { router, type Href } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InventoryRecord } from '@/core/records';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { commonText } from '@/i18n/common';
import { getDisplayName, recordText } from '@/i18n/records';
import { ActionMenu, Chip, IconButton, type MenuAction } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { spacing } from '@/ui/theme';

interface RecordHeaderActionsProps {
  record: InventoryRecord;
  editorHref: Href;
  menuActions: readonly (MenuAction | false)[];
}

/** Edit and the overflow menu of a detail screen, or a "View only" badge for a viewer. */
export function RecordHeaderActions({
  record,
  editorHref,
  menuActions,
}: RecordHeaderActionsProps): ReactElement {
  const { canEdit, isOwner } = useUnitAccess(record.id);
  if (!canEdit) {
    return (
      <View style={styles.badge}>
        <Chip icon={Eye} label={recordText.viewOnly} />
      </View>
    );
  }

  const historyAction = {
    label: recordText.history,
    icon: RotateCcwClock,
    onPress: () => router.navigate(routes.history(record.id)),
  };
  return (
    <>
      <IconButton
        icon={Pencil}
        label={commonText.edit}
        onPress={() => router.navigate(editorHref)}
      />
      <ActionMenu
        title={getDisplayName(record)}
        actions={[...menuActions, 'separator', isOwner && historyAction]}
      />
    </>
  );
}

const styles = StyleSheet.create({ badge: { marginRight: spacing.md } });
