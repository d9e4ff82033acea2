import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '@/i18n/common';
import { spacing } from '@/ui/theme';

import { Separator } from './Card';
import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import type { Action } from './types';

export interface MenuAction extends Action {
  icon?: IconComponent;
  description?: string;
  isDestructive?: boolean;
}

export function ActionRow({
  label,
  description,
  ...rowProps
}: MenuAction & Pick<ListRowProps, 'hasChevron'>): ReactElement {
  return <ListRow {...rowProps} title={label} subtitle={description} />;
}

/** Falsy entries are skipped, which allows `canEdit && { ... }`. */
type MenuEntry = MenuAction | 'separator' | false | undefined;

/** Returns the non-empty groups of actions between the separators. */
function groupActions(entries: readonly MenuEntry[]): MenuAction[][] {
  const groups: MenuAction[][] = [[]];
  for (const entry of entries) {
    if (entry === 'separator') groups.push([]);
    else if (entry) groups.at(-1)?.push(entry);
  }
  return groups.filter((group) => group.length > 0);
}

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  actions: readonly MenuEntry[];
}

/** A sheet of actions that closes when one is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: MenuAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps} layout="rows">
      {groupActions(actions).map((group, groupIndex) => (
        <Fragment key={groupIndex}>
          {groupIndex > 0 && (
            <View testID="menu-separator" style={styles.separator}>
              <Separator />
            </View>
          )}
          {group.map((action, index) => (
            <ActionRow key={index} {...action} onPress={() => runAction(action)} />
          ))}
        </Fragment>
      ))}
    </Sheet>
  );
}

interface ActionMenuProps extends Pick<ActionSheetProps, 'title' | 'actions'> {
  /** The accessible name of the button. */
  label?: string;
}

/** An overflow button with its `ActionSheet`. Renders nothing when there is no action. */
export function ActionMenu({
  title,
  actions,
  label = commonText.moreActions,
}: ActionMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (groupActions(actions).length === 0) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isVisible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  separator: { marginVertical: spacing.xs },
});
