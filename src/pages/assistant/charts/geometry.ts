/** Chart shapes as SVG paths, from left to right. Text stays outside SVG, where phones shape Arabic properly. */

export const CHART_WIDTH = 300;
export const BAR_HEIGHT = 12;
export const LINE_HEIGHT = 120;
export const CELL_SIZE = 6;
const PIE_CELL_RADIUS = 12;
const PIE_HOLE_CELL_RADIUS = 5;
export const PIE_SIZE = 2 * PIE_CELL_RADIUS * CELL_SIZE;

const BLOCK_PITCH = 10;
const BLOCK_WIDTH = 8;
const MIN_BAR_LENGTH = 2;
const LINE_INSET = 4;

export type Point = { x: number; y: number };

export function buildRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function getMirrorTransform(isMirrored: boolean, width: number): string | undefined {
  return isMirrored ? `matrix(-1 0 0 1 ${width} 0)` : undefined;
}

/** The last block is cut, so that the length is proportional to `fraction`. */
export function buildBarPath(fraction: number): string {
  const length = fraction > 0 ? Math.max(MIN_BAR_LENGTH, Math.round(fraction * CHART_WIDTH)) : 0;
  return Array.from({ length: Math.ceil(length / BLOCK_PITCH) }, (_, index) => {
    const x = index * BLOCK_PITCH;
    return buildRectangle(x, 0, Math.min(BLOCK_WIDTH, length - x), BAR_HEIGHT);
  }).join('');
}

export function getLineY(fraction: number): number {
  return LINE_HEIGHT - LINE_INSET - fraction * (LINE_HEIGHT - 2 * LINE_INSET);
}

/** The scale runs from zero to the largest value. */
export function listLinePoints(values: number[]): Point[] {
  const maxValue = Math.max(...values) || 1;
  return values.map((value, index) => ({
    x: LINE_INSET + (values.length > 1 ? index / (values.length - 1) : 0.5) * (CHART_WIDTH - 2 * LINE_INSET),
    y: getLineY(value / maxValue),
  }));
}

/** The top left corners of the cells of a ring, clockwise from the top. */
function listRingCells(): Point[] {
  const offsets = Array.from({ length: 2 * PIE_CELL_RADIUS }, (_, index) => index - PIE_CELL_RADIUS + 0.5);
  const getAngle = ({ x, y }: Point): number => Math.atan2(-x, y);
  return offsets
    .flatMap(x => offsets.map(y => ({ x, y })))
    .filter(({ x, y }) => Math.hypot(x, y) <= PIE_CELL_RADIUS && Math.hypot(x, y) > PIE_HOLE_CELL_RADIUS)
    .sort((first, second) => getAngle(first) - getAngle(second))
    .map(({ x, y }) => ({
      x: (x + PIE_CELL_RADIUS - 0.5) * CELL_SIZE,
      y: (y + PIE_CELL_RADIUS - 0.5) * CELL_SIZE,
    }));
}

const RING_CELLS = listRingCells();

/** Divides the ring's cells among `values` in proportion. */
export function listPieSlices(values: number[]): Point[][] {
  const cellsPerUnit = RING_CELLS.length / (values.reduce((sum, value) => sum + value, 0) || 1);
  let precedingSum = 0;
  return values.map(value => {
    const startIndex = Math.round(precedingSum * cellsPerUnit);
    precedingSum += value;
    return RING_CELLS.slice(startIndex, Math.round(precedingSum * cellsPerUnit));
  });
}
