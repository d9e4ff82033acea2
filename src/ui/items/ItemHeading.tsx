import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { photoText } from '@/i18n/photos';
import { getDisplayName } from '@/i18n/records';
import { AppText, Chip, ChipGroup, PressableOpacity } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { RecordThumbnail } from '@/ui/records';
import { spacing, useFontScale } from '@/ui/theme';

const THUMBNAIL_SIZE = 88;
/** A longer name is set smaller and wider, so that the location stays near the top. */
const MAX_SHORT_NAME_LENGTH = 60;
/** With less width than `minWidth`, the name wraps below the thumbnail. */
const NAME_LAYOUTS = {
  short: { variant: 'location', minWidth: 160 },
  long: { variant: 'heading', minWidth: 320 },
} as const;

export function ItemHeading({ item }: { item: Item }): ReactElement {
  const fontScale = useFontScale();
  const [photo] = useInventory().listChildren(item.id, 'photo');
  const name = getDisplayName(item);
  const { variant, minWidth } =
    NAME_LAYOUTS[name.length > MAX_SHORT_NAME_LENGTH ? 'long' : 'short'];
  const thumbnail = <RecordThumbnail record={item} size={THUMBNAIL_SIZE} />;
  return (
    <View style={styles.heading}>
      {photo ? (
        <PressableOpacity
          aria-label={photoText.photoOf(name)}
          onPress={() => router.navigate(routes.photo(photo.id))}
        >
          {thumbnail}
        </PressableOpacity>
      ) : (
        thumbnail
      )}
      <View style={[styles.text, { flexBasis: minWidth * fontScale }]}>
        <AppText role="heading" variant={variant}>
          {name}
        </AppText>
        {item.tags.length > 0 && (
          <ChipGroup>
            {item.tags.map((tag) => (
              <Chip key={tag} label={tag} />
            ))}
          </ChipGroup>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: spacing.xs },
});
