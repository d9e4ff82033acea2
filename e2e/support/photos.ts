import sharp from 'sharp';

/** The EXIF orientation of pixels that must be rotated 90° clockwise. */
const ROTATE_CLOCKWISE = 6;

/**
 * A 12-megapixel photo as a phone held upright stores it: 4000 × 3000 pixels on their side, with a
 * GPS position. Upright it is 3000 × 4000, red in the top half and blue in the bottom half.
 */
export async function createSidewaysPhoto() {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000">
      <rect width="2000" height="3000" fill="#f00"/>
      <rect x="2000" width="2000" height="3000" fill="#00f"/>
    </svg>`;
  const buffer = await sharp(Buffer.from(svg))
    .withMetadata({ orientation: ROTATE_CLOCKWISE })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}
