import type { BrowserContext, Page } from '@playwright/test';

declare global {
  var fakeCameraImage: ImageBitmap | undefined;
}

/** Makes every camera of `context` film the image that `showToCamera` supplies. */
export async function installFakeCamera(context: BrowserContext) {
  await context.addInitScript(() => {
    const FRAME_INTERVAL_MS = 100;
    const IMAGE_FRACTION = 0.7;
    // Frames without a secure origin, such as about:blank, have no media devices.
    const { mediaDevices } = navigator;
    if (!mediaDevices) return;
    const getDeviceMedia = mediaDevices.getUserMedia.bind(mediaDevices);

    function drawFrame(canvas: HTMLCanvasElement) {
      const drawing = canvas.getContext('2d')!;
      drawing.fillStyle = '#c9a978';
      drawing.fillRect(0, 0, canvas.width, canvas.height);
      const image = globalThis.fakeCameraImage;
      if (!image) return;
      const scale =
        IMAGE_FRACTION * Math.min(canvas.width / image.width, canvas.height / image.height);
      const [width, height] = [image.width * scale, image.height * scale];
      drawing.drawImage(
        image,
        (canvas.width - width) / 2,
        (canvas.height - height) / 2,
        width,
        height,
      );
    }

    mediaDevices.getUserMedia = async (constraints) => {
      // The browser's own request rejects if the camera permission is missing.
      (await getDeviceMedia(constraints)).getTracks().forEach((track) => track.stop());

      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
      drawFrame(canvas);
      const stream = canvas.captureStream();
      const timer = setInterval(
        () => (stream.active ? drawFrame(canvas) : clearInterval(timer)),
        FRAME_INTERVAL_MS,
      );
      return stream;
    };
  });
}

/** Holds a PNG or JPEG in front of the camera until the next call or restart. Null removes it. */
export async function showToCamera(page: Page, image: Buffer | null) {
  await page.evaluate(async (base64) => {
    const response = base64 ? await fetch(`data:;base64,${base64}`) : undefined;
    globalThis.fakeCameraImage = response && (await createImageBitmap(await response.blob()));
  }, image?.toString('base64'));
}
