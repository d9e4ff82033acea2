/** Draws the app icon, the Android adaptive icon and the splash image into assets/. */
import path from 'node:path';

import sharp from 'sharp';

const SIZE_PX = 1024;
const DARK = '#1C211E';
const LIGHT = '#E9ECE7';
const YELLOW = '#FFD23F';
/** Keeps the mark inside the circle that every Android icon mask and the splash screen show. */
const SAFE_ZONE_SCALE = 0.68;

interface IconStyle {
  wallColor: string;
  highlightColor: string;
  backgroundColor?: string;
  scale: number;
}

const ICON_STYLES: Record<string, IconStyle> = {
  'icon.png': { wallColor: LIGHT, highlightColor: YELLOW, backgroundColor: DARK, scale: 1 },
  'adaptive-icon.png': { wallColor: LIGHT, highlightColor: YELLOW, scale: SAFE_ZONE_SCALE },
  'adaptive-icon-monochrome.png': { wallColor: DARK, highlightColor: DARK, scale: SAFE_ZONE_SCALE },
  'splash.png': { wallColor: DARK, highlightColor: YELLOW, scale: SAFE_ZONE_SCALE },
};

/** A unit seen from above, with its door at the bottom and one area highlighted. */
function buildIconSvg({ wallColor, highlightColor, scale }: IconStyle): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}" viewBox="-50 -50 100 100">
      <g transform="scale(${scale})">
        <path d="M-11 29H-22a7 7 0 0 1-7-7V-22a7 7 0 0 1 7-7H22a7 7 0 0 1 7 7V22a7 7 0 0 1-7 7H11"
          fill="none" stroke="${wallColor}" stroke-width="5" stroke-linecap="round"/>
        <g fill="${wallColor}" opacity="0.35">
          <rect x="-22" y="-22" width="16" height="16" rx="3"/>
          <rect x="-22" y="-2" width="16" height="22" rx="3"/>
          <rect x="8" y="6" width="14" height="14" rx="3"/>
        </g>
        <rect x="-2" y="-22" width="24" height="24" rx="3" fill="${highlightColor}"/>
      </g>
    </svg>`;
}

async function renderIcons(): Promise<void> {
  for (const [fileName, style] of Object.entries(ICON_STYLES)) {
    const image = sharp(Buffer.from(buildIconSvg(style)));
    // The App Store refuses an icon with an alpha channel.
    if (style.backgroundColor) image.flatten({ background: style.backgroundColor });
    await image.toFile(path.join(__dirname, '../../assets', fileName));
  }
}

void renderIcons();
