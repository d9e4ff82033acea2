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
  pending: (count: number) => `${formatCount(count, 'photo')} waiting to upload.`,
  localOnly: 'On the Free plan, photos stay on this phone.',
  onOtherDevice: (count: number) =>
    `${formatCount(count, 'photo is', 'photos are')} only on another phone.`,
  uploadFailed: (count: number) =>
    `${formatCount(count, 'photo')} couldn’t be uploaded. Your photos are safe on this phone.`,
  overQuota: (count: number) =>
    `The plan’s cloud storage is full, so ${formatCount(count, 'photo stays', 'photos stay')} on this phone.`,
  downloading: 'Downloading the full photo…',
  downloadFailed: 'The full photo couldn’t be downloaded',
  notUploadedTitle: 'This photo is only on another phone',
  notUploadedMessage: 'It appears here once that phone uploads it, which needs Plus or Premium.',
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
