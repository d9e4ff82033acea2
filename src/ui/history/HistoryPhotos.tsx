import { useQueries } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountServices } from '@/hooks/useAccountServices';
import { formatCount } from '@/i18n/counts';
import { historyText } from '@/i18n/history';
import { AppText } from '@/ui/components';
import { PhotoThumbnail } from '@/ui/records';
import { spacing } from '@/ui/theme';

const THUMBNAIL_SIZE = 88;

/** Downloads the thumbnails itself, because the photo queue skips deleted photos. */
export function HistoryPhotos({ photoIds }: { photoIds: readonly string[] }): ReactElement {
  const { photos } = useAccountServices().sync;
  useQueries({
    queries: photoIds.map((photoId) => ({
      queryKey: ['historyThumbnail', photoId],
      queryFn: () => photos.ensurePhoto(photoId, 'thumbnail').then(() => photoId),
    })),
  });

  if (photoIds.length === 0) return <AppText>{historyText.noPhotos}</AppText>;
  return (
    <View
      accessible
      role="img"
      aria-label={formatCount(photoIds.length, 'photo')}
      style={styles.grid}
    >
      {photoIds.map((photoId) => (
        <PhotoThumbnail key={photoId} photoId={photoId} size={THUMBNAIL_SIZE} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
});
