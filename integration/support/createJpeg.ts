import sharp from 'sharp';

export async function createJpeg() {
  const image = sharp({ create: { width: 640, height: 480, channels: 3, background: '#FFD23F' } });
  return new Uint8Array(await image.jpeg().toBuffer());
}
