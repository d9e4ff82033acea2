import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageCompressor } from '@/services/device/deviceServices';

const JPEG_QUALITY = 0.8;

export const nativeImageCompressor: ImageCompressor = {
  async compressImage(sourceUri, maxLongEdgePx) {
    const context = ImageManipulator.manipulate(sourceUri);
    const renderedImages: ImageRef[] = [];

    async function renderImage(): Promise<ImageRef> {
      const image = await context.renderAsync();
      renderedImages.push(image);
      return image;
    }

    try {
      // Decoding applies the EXIF orientation, so this is the size of the upright image.
      let image = await renderImage();
      if (Math.max(image.width, image.height) > maxLongEdgePx) {
        context.resize(
          image.width >= image.height ? { width: maxLongEdgePx } : { height: maxLongEdgePx },
        );
        image = await renderImage();
      }
      // Only the pixels are encoded, which drops the location and all other metadata.
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return uri;
    } finally {
      // A decoded 12-megapixel image holds 48 MB of native memory until it is released.
      renderedImages.forEach((image) => image.release());
      context.release();
    }
  },
};
