import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { photoText } from '@/i18n/photos';
import { Button, ButtonRow, IconButton } from '@/ui/components';
import { PhotoPickerNotice } from '@/ui/photos/PhotoPickerNotice';
import { PhotoPreview } from '@/ui/photos/PhotoPreview';
import type { PhotoPicker } from '@/ui/photos/usePhotoPicker';
import { spacing } from '@/ui/theme';

interface QuickAddPhotoProps {
  photoId: string | undefined;
  picker: PhotoPicker;
  onRemove: () => void;
}

export function QuickAddPhoto({ photoId, picker, onRemove }: QuickAddPhotoProps): ReactElement {
  const hasPhoto = photoId !== undefined;
  const takePhoto = (): void => picker.pickPhotos('camera');
  return (
    <>
      <View>
        <PhotoPreview
          photoId={photoId}
          placeholderIcon={Camera}
          isLoading={picker.isPicking}
          label={hasPhoto ? photoText.retakePhoto : photoText.takePhoto}
          onPress={takePhoto}
        />
        {hasPhoto && (
          <View style={styles.removeButton}>
            <IconButton
              variant="outlined"
              icon={X}
              label={photoText.removePhoto}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      <ButtonRow>
        <Button variant="secondary" icon={Camera} label={photoText.camera} onPress={takePhoto} />
        <Button
          variant="secondary"
          icon={Images}
          label={photoText.gallery}
          onPress={() => picker.pickPhotos('gallery')}
        />
      </ButtonRow>
      <PhotoPickerNotice picker={picker} />
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
