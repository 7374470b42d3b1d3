import { clampOffset, zoomAt } from '../ZoomableImage';

const VIEWPORT = { width: 400, height: 800 };

it('keeps the point under the fingers still', () => {
  expect(zoomAt({ x: 0, y: 0, scale: 1 }, 2, { x: 300, y: 400 }, VIEWPORT)).toEqual({
    x: -100,
    y: 0,
    scale: 2,
  });
});

it('does not shrink below the fitted size', () => {
  expect(zoomAt({ x: 0, y: 0, scale: 1 }, 0.5, { x: 0, y: 0 }, VIEWPORT).scale).toBe(1);
});

it('pans only along an axis on which the image overflows', () => {
  expect(clampOffset({ x: 999, y: 999, scale: 2 }, { width: 2000, height: 1500 }, VIEWPORT)).toEqual({
    x: 200,
    y: 0,
    scale: 2,
  });
});
