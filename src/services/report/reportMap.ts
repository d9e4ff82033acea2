import { fitText, getTextHeight, positionLines } from '@/core/labels/textFitting';
import { buildOutlinePaths } from '@/core/layout/planGeometry';
import { fitViewport, toScreenBounds, type Viewport } from '@/core/layout/viewport';
import { html, type Markup } from '@/core/markup';
import type { Area, Unit } from '@/core/records';

const MAP_SIZE_PT = 230;
const WALL_WIDTH_PT = 2;
const TEXT_SIZE_PER_AREA_SIZE = 0.9;

function renderArea({ name, color, bounds }: Area, viewport: Viewport): Markup {
  const { x, y, w, h } = toScreenBounds(viewport, bounds);
  const fittedName = fitText(name, {
    width: w * TEXT_SIZE_PER_AREA_SIZE,
    height: h * TEXT_SIZE_PER_AREA_SIZE,
    maxFontSize: 9,
    wordBreakFontSize: 4,
  });
  const lines = positionLines(fittedName, y + (h - getTextHeight(fittedName)) / 2).map(
    ({ text, baselineY }) => html`<text x="${x + w / 2}" y="${baselineY}">${text}</text>`,
  );
  return html`
    <path d="M${x} ${y}h${w}v${h}h${-w}z" stroke="${color}" fill="${color}" fill-opacity="0.25" />
    <g font-size="${fittedName.fontSize}" text-anchor="middle">${lines}</g>
  `;
}

export function renderReportMap(unit: Unit, areas: readonly Area[]): Markup {
  const size = MAP_SIZE_PT;
  const viewport = fitViewport({ floor: unit, width: size, height: size, padding: WALL_WIDTH_PT });
  const { wallPath, doorPath } = buildOutlinePaths(unit, viewport);
  return html`
    <svg width="${size}pt" height="${size}pt" viewBox="0 0 ${size} ${size}">
      ${areas.map((area) => renderArea(area, viewport))}
      <g fill="none" stroke="currentColor" stroke-width="${WALL_WIDTH_PT}">
        <path d="${wallPath}" />
        <path d="${doorPath}" stroke-dasharray="3" />
      </g>
    </svg>
  `;
}
