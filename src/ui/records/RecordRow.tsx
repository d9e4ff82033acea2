import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Container, Item } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { describeContainer, getDisplayName, recordText } from '@/i18n/records';
import { AppText, CheckboxRow, HighlightedText, ListRow } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { spacing } from '@/ui/theme';

import { LabelId } from './LabelId';
import { LocationLine, type MatchFinder } from './LocationLine';
import { RecordThumbnail } from './RecordThumbnail';
import type { Selection } from './useSelection';

interface RecordRowProps {
  record: Item | Container;
  /** The line under the name. A `summary` is an item's tags or a container's contents. */
  detail?: 'summary' | 'location' | 'none';
  /** Further lines under `detail`. */
  children?: ReactNode;
  findMatches?: MatchFinder;
  /** Lets a long press start selecting, and makes the row a checkbox while selecting. */
  selection?: Selection;
  isHighlighted?: boolean;
  /** Defaults to opening the record. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function RecordRow({
  record,
  detail = 'summary',
  children,
  findMatches,
  selection,
  isHighlighted = false,
  onPress = () => router.navigate(routes[record.type](record.id)),
  style,
}: RecordRowProps): ReactElement {
  const { canEdit } = useUnitAccess(record.id);
  const rowProps = {
    testID: 'record-row',
    style,
    leading: <RecordThumbnail record={record} />,
    title: <RecordTitle record={record} findMatches={findMatches} />,
    subtitle: (
      <>
        {detail === 'summary' && <RecordSummary record={record} findMatches={findMatches} />}
        {detail === 'location' && <ParentLocation record={record} findMatches={findMatches} />}
        {children}
      </>
    ),
    trailing: record.type === 'item' && record.quantity !== 1 && (
      <AppText variant="bodyStrong">{recordText.quantity(record.quantity)}</AppText>
    ),
  };

  if (selection?.isActive) {
    const isChecked = selection.selectedIds.has(record.id);
    return canEdit ? (
      <CheckboxRow
        {...rowProps}
        isChecked={isChecked}
        isSelected={isChecked}
        onChange={() => selection.toggleId(record.id)}
      />
    ) : (
      <ListRow {...rowProps} caption={recordText.viewOnly} />
    );
  }
  return (
    <ListRow
      {...rowProps}
      isSelected={isHighlighted}
      onPress={onPress}
      onLongPress={selection && canEdit ? () => selection.toggleId(record.id) : undefined}
    />
  );
}

type RecordLineProps = Pick<RecordRowProps, 'record' | 'findMatches'>;

function RecordTitle({ record, findMatches }: RecordLineProps): ReactElement {
  const name = record.type === 'item' ? getDisplayName(record) : record.name;
  return (
    <View style={styles.title}>
      {record.type === 'container' && <LabelId text={record.labelId} />}
      {name !== '' && (
        <HighlightedText
          text={name}
          ranges={findMatches?.(record.name)}
          variant="bodyStrong"
          color={record.name === '' ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
          style={styles.name}
        />
      )}
    </View>
  );
}

function RecordSummary({ record, findMatches }: RecordLineProps): ReactElement | null {
  const inventory = useInventory();
  if (record.type === 'container') {
    const { itemCount } = inventory.getTotals(record.id);
    return <AppText variant="secondary">{describeContainer(record, itemCount)}</AppText>;
  }
  if (record.tags.length === 0) return null;
  const tags = record.tags.join(', ');
  return (
    <HighlightedText
      text={tags}
      ranges={findMatches?.(tags)}
      variant="secondary"
      numberOfLines={1}
    />
  );
}

function ParentLocation({ record, findMatches }: RecordLineProps): ReactElement | null {
  const location = useInventory().getLocation(record.parentId);
  return location ? <LocationLine location={location} findMatches={findMatches} /> : null;
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
