import { PALETTE } from '../../constants/palette.mjs';

const { brand, primary, onBrand, brandHighlight, accent } = PALETTE.light;

const CANVAS_SIZE = 1024;
const PIP_OFFSET = 98;
const PIP_POSITIONS = [
  [-1, -1],
  [1, -1],
  [0, 0],
  [-1, 1],
  [1, 1],
];

export const GRADIENT_BACKGROUND = `
  <linearGradient id="background" x2="0.6" y2="1">
    <stop stop-color="${primary}"/><stop offset="1" stop-color="${brand}"/>
  </linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#background)"/>`;

function drawChair(angle, distance, fill) {
  return `<rect x="-104" y="${distance}" width="208" height="84" rx="42" fill="${fill}"
    transform="rotate(${angle})"/>`;
}

/**
 * Draws the logo around the origin: a die as a table seen from above, with three taken chairs and
 * one pulled out for the user. At `scale` 1 it fits in a circle of radius 390.
 */
export function drawLogo({ scale, isMonochrome = false }) {
  const pips = PIP_POSITIONS.map(
    ([x, y]) => `<circle cx="${x * PIP_OFFSET}" cy="${y * PIP_OFFSET}" r="39" fill="black"/>`,
  );
  const takenChairs = [90, 180, 270].map((angle) =>
    drawChair(angle, 236, isMonochrome ? onBrand : brandHighlight),
  );
  return `
    <g transform="scale(${scale}) rotate(-14)">
      <mask id="pips">
        <rect x="-200" y="-200" width="400" height="400" fill="white"/>${pips.join('')}
      </mask>
      <rect x="-200" y="-200" width="400" height="400" rx="88" fill="${onBrand}" mask="url(#pips)"/>
      ${takenChairs.join('')}
      ${drawChair(0, 276, isMonochrome ? onBrand : accent)}
    </g>`;
}

export function createSvg(content, size) {
  const viewBox = `${-CANVAS_SIZE / 2} ${-CANVAS_SIZE / 2} ${CANVAS_SIZE} ${CANVAS_SIZE}`;
  return `<svg width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`;
}
