import { formatCount } from './counts';

export const photoText = {
  photos: 'Photos',
  camera: 'Camera',
  gallery: 'Gallery',
  addPhoto: 'Add photo',
  takePhoto: 'Take a photo',
  chooseFromGallery: 'Choose from gallery',
  removePhoto: 'Remove photo',
  deletePhoto: 'Delete photo',
  preparing: 'Preparing photo…',
  retakePhoto: 'Retake photo',
  added: (count: number) => `Added ${formatCount(count, 'photo')}`,
  position: (index: number, count: number) => `Photo ${index + 1} of ${count}`,
  photoOf: (name: string) => `Photo of ${name}`,
  previous: 'Previous photo',
  next: 'Next photo',
  importFailed:
    'That photo couldn’t be added. Check that this phone has free space, or try another.',
  openSettings: 'Open Settings',
  denied: {
    camera: {
      title: 'Camera access is off',
      message: 'Choose a photo from your gallery, or allow Camera for Stowmap in Settings.',
    },
    gallery: {
      title: 'Photo access is off',
      message: 'Take a photo with the camera, or allow Photos for Stowmap in Settings.',
    },
    both: {
      title: 'Camera and photo access are off',
      message:
        'You can still save without a photo. To add one, open Settings and allow Camera or Photos for Stowmap.',
    },
  },
};
