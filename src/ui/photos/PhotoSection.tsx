import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInventory } from '@/hooks/useInventory';
import { useRepositories } from '@/hooks/useRepositories';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { photoText } from '@/i18n/photos';
import { ActionSheet, Icon, PressableOpacity, SectionHeading, showToast } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { PhotoFrame, PhotoThumbnail } from '@/ui/records';
import { spacing } from '@/ui/theme';

import { PhotoPickerNotice } from './PhotoPickerNotice';
import { PhotoUploadNotice } from './PhotoUploadNotice';
import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';

const TILE_SIZE = 80;
const MAX_PHOTOS_PER_PICK = 10;

interface PhotoSectionProps {
  /** The id of an item or a container. */
  recordId: string;
  unitId: string;
}

export function PhotoSection({ recordId, unitId }: PhotoSectionProps): ReactElement | null {
  const repositories = useRepositories();
  const { canEdit, isOwner } = useUnitAccess(recordId);
  const photos = useInventory().listChildren(recordId, 'photo');
  const picker = usePhotoPicker({
    unitId,
    maxPhotoCount: MAX_PHOTOS_PER_PICK,
    onPicked: async (pickedPhotos) => {
      await repositories.photos.addPhotos(recordId, pickedPhotos);
      showToast({ message: photoText.added(pickedPhotos.length) });
    },
  });

  if (!canEdit && photos.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title={photoText.photos} />
      <View style={styles.tiles}>
        {photos.map(({ id }, index) => (
          <PressableOpacity
            key={id}
            aria-label={photoText.position(index, photos.length)}
            onPress={() => router.navigate(routes.photo(id))}
          >
            <PhotoThumbnail photoId={id} size={TILE_SIZE} />
          </PressableOpacity>
        ))}
        {canEdit && <AddPhotoTile picker={picker} />}
      </View>
      <PhotoUploadNotice photos={photos} isOwner={isOwner} />
      <PhotoPickerNotice picker={picker} />
    </View>
  );
}

function AddPhotoTile({
  picker: { pickPhotos, isPicking },
}: {
  picker: PhotoPicker;
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PressableOpacity
        aria-label={isPicking ? photoText.preparing : photoText.addPhoto}
        disabled={isPicking}
        onPress={() => setIsSheetOpen(true)}
      >
        <PhotoFrame isLoading={isPicking} style={styles.addTile}>
          <Icon icon={Plus} size={32} color="textSecondary" />
        </PhotoFrame>
      </PressableOpacity>
      <ActionSheet
        isVisible={isSheetOpen}
        title={photoText.addPhoto}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          { label: photoText.takePhoto, icon: Camera, onPress: () => pickPhotos('camera') },
          {
            label: photoText.chooseFromGallery,
            icon: Images,
            onPress: () => pickPhotos('gallery'),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  addTile: { width: TILE_SIZE, height: TILE_SIZE },
});
