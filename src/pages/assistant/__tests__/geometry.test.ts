import fc from 'fast-check';
import { buildBarPath, CHART_WIDTH, getLineY, listLinePoints, listPieSlices } from '../charts/geometry';

function getBarEnd(path) {
  const [, x, width] = [...path.matchAll(/M(\d+) 0h(\d+)/g)].at(-1);
  return Number(x) + Number(width);
}

it('ends a bar at its share of the width', () => {
  expect(getBarEnd(buildBarPath(0.25))).toBe(CHART_WIDTH / 4);
});

it('keeps a tiny value visible', () => {
  expect(getBarEnd(buildBarPath(0.0001))).toBeGreaterThan(0);
});

it('scales a line from zero to its largest value', () => {
  expect(listLinePoints([0, 8, 4]).map(({ y }) => y)).toEqual([0, 1, 0.5].map(getLineY));
});

it('centres a line of one point', () => {
  expect(listLinePoints([3])[0].x).toBe(CHART_WIDTH / 2);
});

it('gives each slice of a pie its share of the cells, to within one cell', () => {
  const cellCount = listPieSlices([1])[0].length;
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 1000 }), { minLength: 1, maxLength: 12 }), values => {
      const total = values.reduce((sum, value) => sum + value);
      return listPieSlices(values).every(
        (cells, index) => Math.abs(cells.length - (values[index] / total) * cellCount) <= 1,
      );
    }),
    { seed: 1 },
  );
});
