import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { InventoryRecord, Photo } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { photoText } from '@/i18n/photos';
import { getDisplayName } from '@/i18n/records';
import { IconButton, LiveText, Screen } from '@/ui/components';
import { goBack } from '@/ui/navigation/goBack';
import { MissingRecordScreen, useDeleteRecords } from '@/ui/records';
import { centeredColumnStyle, ColorSchemeOverride, spacing } from '@/ui/theme';

import { FullPhoto } from './FullPhoto';
import { PhotoDownloadNotice } from './PhotoDownloadNotice';
import { usePullToClose } from './usePullToClose';

export function PhotoViewerScreen({ photoId }: { photoId: string }): ReactElement {
  const inventory = useInventory();
  const photo = inventory.getRecordOfType('photo', photoId);
  const owner = photo && inventory.getRecord(photo.parentId);
  if (!photo || !owner) return <MissingRecordScreen />;

  const photos = inventory.listChildren(owner.id, 'photo');
  return (
    <ColorSchemeOverride value="dark">
      <StatusBar style="light" />
      {/* The gallery holds an index, so it restarts when a sync adds or removes a photo. */}
      <PhotoViewer
        key={photos.length}
        owner={owner}
        photos={photos}
        initialIndex={photos.indexOf(photo)}
      />
    </ColorSchemeOverride>
  );
}

interface PhotoViewerProps {
  owner: InventoryRecord;
  photos: readonly Photo[];
  initialIndex: number;
}

function PhotoViewer({ owner, photos, initialIndex }: PhotoViewerProps): ReactElement {
  const { canEdit } = useUnitAccess(owner.id);
  const deletion = useDeleteRecords({ onConfirmed: goBack });
  const handleVerticalPull = usePullToClose();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const currentPhoto = photos[index];
  const ownerName = getDisplayName(owner);

  return (
    <Screen
      header="close"
      title={ownerName}
      layout="fullWidth"
      actions={
        canEdit &&
        currentPhoto && (
          <IconButton
            icon={Trash}
            label={photoText.deletePhoto}
            onPress={() => deletion.run([currentPhoto])}
          />
        )
      }
    >
      <View style={styles.viewport} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={[...photos]}
          initialIndex={initialIndex}
          windowSize={3}
          gap={spacing.lg}
          keyExtractor={({ id }) => id}
          renderItem={({ id }) => (
            <FullPhoto
              photoId={id}
              label={photoText.photoOf(ownerName)}
              viewport={viewport}
              isCurrent={id === currentPhoto?.id}
            />
          )}
          onIndexChange={setIndex}
          onVerticalPull={handleVerticalPull}
        />
        <View style={styles.notice}>
          {currentPhoto && <PhotoDownloadNotice photoId={currentPhoto.id} />}
        </View>
      </View>
      {photos.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label={photoText.previous}
            isDisabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
          <LiveText variant="secondary">{photoText.position(index, photos.length)}</LiveText>
          <IconButton
            icon={ChevronRight}
            label={photoText.next}
            isDisabled={index === photos.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  notice: {
    ...centeredColumnStyle,
    position: 'absolute',
    bottom: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
  },
});
