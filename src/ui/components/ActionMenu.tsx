import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { commonText } from '@/i18n/common';
import { spacing } from '@/ui/theme';

import { AppText } from './AppText';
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

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  message?: string;
  /** Falsy entries are skipped, which allows `canEdit && { ... }`. */
  actions: readonly (MenuAction | false | undefined)[];
}

/** A sheet of actions that closes when one is chosen. */
export function ActionSheet({ message, actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} layout="rows">
      {message !== undefined && <AppText style={styles.message}>{message}</AppText>}
      {actions.map(
        (action) =>
          action && (
            <ActionRow
              key={action.label}
              {...action}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ),
      )}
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
  if (!actions.some(Boolean)) return null;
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
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
