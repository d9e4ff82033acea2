import { router } from 'expo-router';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Printer from 'lucide-react-native/icons/printer';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useInventory } from '@/hooks/useInventory';
import { useRepositories } from '@/hooks/useRepositories';
import { commonText } from '@/i18n/common';
import { selectionText } from '@/i18n/records';
import {
  AppText,
  BottomBar,
  Button,
  Icon,
  IconButton,
  LiveText,
  type Action,
  type IconComponent,
} from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { createThemedStyles, DISABLED_OPACITY, radii, spacing, type ColorName } from '@/ui/theme';

import { MovePicker } from './MovePicker';
import { TagSheet } from './TagSheet';
import { useDeleteRecords } from './useDeleteRecords';
import type { Selection } from './useSelection';

interface SelectionBarProps {
  selection: Selection;
  /** Returns the ids of the listed items and containers, for "Select all". */
  listSelectableIds: () => readonly string[];
}

/** The footer of a screen while `selection.isActive`. */
export function SelectionBar({ selection, listSelectableIds }: SelectionBarProps): ReactElement {
  const { selectedIds, selectIds, endSelection } = selection;
  const styles = useStyles();
  const inventory = useInventory();
  const { access } = useRepositories();
  const deletion = useDeleteRecords({ onDeleted: endSelection });
  const [openSheet, setOpenSheet] = useState<'move' | 'tag'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const { items, containers, records } = useMemo(() => {
    const ids = [...selectedIds];
    const items = ids.flatMap((id) => inventory.getRecordOfType('item', id) ?? []);
    const containers = ids.flatMap((id) => inventory.getRecordOfType('container', id) ?? []);
    return { items, containers, records: [...containers, ...items] };
  }, [inventory, selectedIds]);

  return (
    <BottomBar>
      <View>
        <View style={styles.summary}>
          <IconButton icon={X} label={commonText.done} onPress={endSelection} />
          <LiveText variant="label" style={styles.count}>
            {selectionText.selectedCount(records.length)}
          </LiveText>
          <Button
            variant="text"
            label={selectionText.selectAll}
            onPress={() => selectIds(listSelectableIds().filter((id) => access.canEdit(id)))}
          />
        </View>
        <View style={styles.actions}>
          <SelectionAction
            icon={FolderInput}
            label={selectionText.move}
            isDisabled={records.length === 0}
            onPress={() => setOpenSheet('move')}
          />
          <SelectionAction
            icon={Tag}
            label={selectionText.tag}
            isDisabled={items.length === 0}
            onPress={() => setOpenSheet('tag')}
          />
          {containers.length > 0 && (
            <SelectionAction
              icon={Printer}
              label={selectionText.printLabels}
              onPress={() => router.navigate(routes.labels(containers.map(({ id }) => id)))}
            />
          )}
          <SelectionAction
            icon={Trash}
            label={commonText.delete}
            color="danger"
            isDisabled={records.length === 0 || deletion.isRunning}
            onPress={() => deletion.run(records)}
          />
        </View>
        <MovePicker
          isVisible={openSheet === 'move'}
          records={records}
          onClose={closeSheet}
          onMoved={endSelection}
        />
        {openSheet === 'tag' && (
          <TagSheet items={items} onClose={closeSheet} onTagged={endSelection} />
        )}
      </View>
    </BottomBar>
  );
}

interface SelectionActionProps extends Action {
  icon: IconComponent;
  color?: ColorName;
  isDisabled?: boolean;
}

function SelectionAction({
  icon,
  label,
  color = 'textPrimary',
  isDisabled = false,
  onPress,
}: SelectionActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.action,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={color} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginLeft: -spacing.md,
  },
  count: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    minWidth: '22%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.surfaceSelected },
  disabled: { opacity: DISABLED_OPACITY },
}));
