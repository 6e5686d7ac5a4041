import fc from 'fast-check';
import { CANVAS_BOUNDS } from '../../../bench/fieldLayouts';
import { DIPOLE_LAYOUTS } from '../../../test/support/fieldFixtures';
import { measureDistance } from '../vectors';
import { COULOMB_LAW } from './coulombLaw';
import { DIPOLE_LAW } from './dipoleLaw';
import { findNearestPoint } from './findNearestPoint';
import { traceFieldLines } from './traceFieldLines';

const STEP_LIMITS = { turnAngle: 0.06, distanceFraction: 0.45 };
const CENTER = { x: 200, y: 200 };
const [LEFT, RIGHT] = [120, 280].map((x) => ({ x, y: 200 }));

/** Returns each line's vertices in the direction of the field. */
function traceLines(law, sources, { bounds = CANVAS_BOUNDS, stepLimits = STEP_LIMITS } = {}) {
  return traceFieldLines({ law, sources, bounds, stepLimits }).map(({ vertices, direction, ending }) => {
    const points = direction === 1 ? vertices : [...vertices].reverse();
    return { points, start: points[0], end: points.at(-1), direction, ending };
  });
}

function countNear(points, center, radius = 13) {
  return points.filter((point) => measureDistance(point, center) < radius).length;
}

describe('charges', () => {
  const DIPOLE = [
    { ...LEFT, chargeSign: 1 },
    { ...RIGHT, chargeSign: -1 },
  ];

  test('a lone positive charge has 16 lines that run to the edge', () => {
    const lines = traceLines(COULOMB_LAW, [{ ...CENTER, chargeSign: 1 }]);

    expect(lines.map(({ direction, ending }) => [direction, ending])).toEqual(Array(16).fill([1, 'edge']));
  });

  test('a lone negative charge has 16 inward lines', () => {
    const lines = traceLines(COULOMB_LAW, [{ ...CENTER, chargeSign: -1 }]);

    expect(lines.map(({ end }) => countNear([end], CENTER))).toEqual(Array(16).fill(1));
  });

  test('the lines between two like charges stop at the null point', () => {
    const lines = traceLines(
      COULOMB_LAW,
      [LEFT, RIGHT].map((position) => ({ ...position, chargeSign: 1 })),
    );

    const ends = lines.filter(({ ending }) => ending === 'nullPoint').map(({ end }) => end);
    expect(ends.map((end) => measureDistance(end, CENTER) < 2)).toEqual([true, true]);
  });

  test('opposite charges at the same point have no lines', () => {
    expect(
      traceLines(
        COULOMB_LAW,
        [1, -1].map((chargeSign) => ({ ...CENTER, chargeSign })),
      ),
    ).toEqual([]);
  });

  test('opposite charges at the same point add no lines to those of a third charge', () => {
    const pair = [1, -1].map((chargeSign) => ({ x: 280, y: 230, chargeSign }));

    expect(traceLines(COULOMB_LAW, [...pair, { ...LEFT, chargeSign: 1 }])).toHaveLength(16);
  });

  test.each([
    ['square', CANVAS_BOUNDS],
    ['wide', { x: -70, y: 0, width: 540, height: 400 }],
    ['tall', { x: 0, y: -250, width: 400, height: 900 }],
  ])('a dipole has 16 lines at each charge in a %s region', (_, bounds) => {
    const lines = traceLines(COULOMB_LAW, DIPOLE, { bounds });

    expect(
      countNear(
        lines.map(({ start }) => start),
        LEFT,
      ),
    ).toBe(16);
    expect(
      countNear(
        lines.map(({ end }) => end),
        RIGHT,
      ),
    ).toBe(16);
  });

  test('the lines that enter a dipole from the edge mirror those that leave it', () => {
    const lines = traceLines(COULOMB_LAW, DIPOLE).filter(({ ending }) => ending === 'edge');
    const formatPoint = (x, y) => `${Math.round(x)} ${Math.round(y)}`;

    const exits = lines
      .filter(({ direction }) => direction === 1)
      .map(({ end }) => formatPoint(400 - end.x, end.y));
    const entries = lines
      .filter(({ direction }) => direction === -1)
      .map(({ start }) => formatPoint(start.x, start.y));
    expect(entries.sort()).toEqual(exits.sort());
  });

  test('each line of a dipole keeps cos θ₊ − cos θ₋ constant, so no two cross', () => {
    const computeInvariant = (point) =>
      (point.x - LEFT.x) / measureDistance(point, LEFT) - (point.x - RIGHT.x) / measureDistance(point, RIGHT);

    for (const { points } of traceLines(COULOMB_LAW, DIPOLE)) {
      const invariants = points.map(computeInvariant);
      expect(Math.max(...invariants) - Math.min(...invariants)).toBeLessThan(0.02);
    }
  });
});

describe('magnets', () => {
  const createMagnet = (angle) => ({ ...CENTER, momentX: Math.cos(angle), momentY: Math.sin(angle) });
  const measureAlongAxis = (magnet, { x, y }) =>
    (x - magnet.x) * magnet.momentX + (y - magnet.y) * magnet.momentY;

  test.each([0, 0.4, Math.PI / 2, 2.5, 4])('at the angle %d, 12 lines leave N and 12 enter S', (angle) => {
    const magnet = createMagnet(angle);
    const lines = traceLines(DIPOLE_LAW, [magnet]);

    const starts = lines.map(({ start }) => start).filter((point) => measureAlongAxis(magnet, point) > 0);
    const ends = lines.map(({ end }) => end).filter((point) => measureAlongAxis(magnet, point) < 0);
    expect([countNear(starts, CENTER, 39), countNear(ends, CENTER, 39)]).toEqual([12, 12]);
  });

  test('each line of a lone magnet follows r = L·sin²θ', () => {
    const computeInvariant = (point) => (point.y - CENTER.y) ** 2 / measureDistance(point, CENTER) ** 3;

    for (const { points } of traceLines(DIPOLE_LAW, [createMagnet(0)])) {
      const invariants = points.filter((point) => measureDistance(point, CENTER) > 30).map(computeInvariant);
      expect(Math.max(...invariants) / Math.min(...invariants)).toBeLessThan(1.1);
    }
  });

  test('opposite magnets at the same point have no lines', () => {
    expect(traceLines(DIPOLE_LAW, [0, Math.PI].map(createMagnet))).toEqual([]);
  });

  test('in any arrangement, a line that ends on a magnet ends on its S side', () => {
    const stepLimits = { turnAngle: 0.3, distanceFraction: 0.75 };
    fc.assert(
      fc.property(DIPOLE_LAYOUTS, (magnets) =>
        traceLines(DIPOLE_LAW, magnets, { stepLimits })
          .filter(({ ending }) => ending === 'source')
          .every(({ end }) => measureAlongAxis(findNearestPoint(magnets, end), end) < 0),
      ),
    );
  });
});
