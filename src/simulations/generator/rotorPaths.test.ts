/** Reads directions and occlusion back from the paths that are drawn. Canvas y is down, and the axle is at x = 200. */
import fc from 'fast-check';
import { parsePolylines } from '../../../test/support/pathText';
import { createParametersArbitrary } from '../../../test/support/simulationFixtures';
import { computeStrandCount, createCoilHalves } from './coilGeometry';
import { createCurrentArrowPath } from './currentArrows';
import { createFieldArrowheadPath, createFieldLines, createForegroundLinePath } from './fieldLines';
import { PARAMETERS } from './parameters';

const AXLE_X = 200;
/** Between the two slip rings. */
const RING_BOUNDARY_Y = 222;
const STRAND_COUNT = 3;
/** Two phases in each quadrant. */
const PHASES = [0.3, 1.2, 1.9, 2.8, 3.5, 4.4, 5, 6];

/** Returns the vector from the tail to the tip of the far side's, the near side's and the load's arrow. */
function getArrowVectors(phase) {
  const path = createCurrentArrowPath(phase, createCoilHalves(phase, STRAND_COUNT), { x: 0, y: 0 });
  return parsePolylines(path).map((vertices) => {
    const [tailStart, tip, tailEnd] = [vertices[0], vertices[3], vertices[6]];
    return { x: tip.x - (tailStart.x + tailEnd.x) / 2, y: tip.y - (tailStart.y + tailEnd.y) / 2 };
  });
}

function measureSideHeight({ centerLine }) {
  const ys = centerLine.map(({ y }) => y);
  return ys[6] - ys[5];
}

function getRingName({ leadPath }) {
  return parsePolylines(leadPath)[0].at(-1).y < RING_BOUNDARY_Y ? 'upper' : 'lower';
}

/** Returns whether the foreground part of a line at depth `z` is drawn over the canvas coordinate `x`. */
function isLineInFront(phase, z, x) {
  const [vertices] = parsePolylines(
    createForegroundLinePath([{ y: 0, z }], phase, createCoilHalves(phase, STRAND_COUNT)),
  );
  return (vertices[0].x - x) * (vertices[1].x - x) < 0;
}

test('the field arrowheads point from the N pole on the left to the S pole on the right', () => {
  const arrowheads = parsePolylines(createFieldArrowheadPath(createFieldLines(0.5)));

  expect(arrowheads.every(([tip, barb]) => tip.x > barb.x)).toBe(true);
});

describe.each(PHASES)('at phase %d', (phase) => {
  const halves = createCoilHalves(phase, STRAND_COUNT);
  const nextHalves = createCoilHalves(phase + 0.01, STRAND_COUNT);

  test('the half that is painted last is the nearer one', () => {
    expect(measureSideHeight(halves[1])).toBeGreaterThan(measureSideHeight(halves[0]));
  });

  test.each([0, 1])('the current in side %d follows v × B', (index) => {
    // A side that grows is approaching the viewer. With B to the right, v × B then points up.
    const isApproaching = measureSideHeight(nextHalves[index]) > measureSideHeight(halves[index]);

    expect(getArrowVectors(phase)[index].y < 0).toBe(isApproaching);
  });

  test('the two halves are wired to different rings', () => {
    expect(halves.map(getRingName).sort()).toEqual(['lower', 'upper']);
  });

  test('the current leaves through the ring of the side in which it flows down', () => {
    const [farArrow, , loadArrow] = getArrowVectors(phase);
    const descendingHalf = farArrow.y > 0 ? halves[0] : halves[1];

    expect(loadArrow.x > 0 ? 'upper' : 'lower').toBe(getRingName(descendingHalf));
  });

  test('a line nearer than the axle passes in front of it', () => {
    expect(isLineInFront(phase, 26, AXLE_X)).toBe(true);
  });

  test('a line beyond the axle passes behind it', () => {
    expect(isLineInFront(phase, -12, AXLE_X)).toBe(false);
  });

  test('a line near the axle passes in front of the far side', () => {
    expect(isLineInFront(phase, 12, halves[0].sideCenter.x)).toBe(true);
  });

  test('a line near the axle passes behind the near side', () => {
    expect(isLineInFront(phase, 12, halves[1].sideCenter.x)).toBe(false);
  });
});

test('the near side hides a line across its whole width when the coil is seen edge-on', () => {
  expect([-4, 0, 4].map((offset) => isLineInFront(0, 26, AXLE_X + offset))).toEqual([false, false, false]);
});

test('a half stays wired to its ring while it passes from the front to the back', () => {
  const getRightHalf = (phase) =>
    createCoilHalves(phase, STRAND_COUNT).find(({ sideCenter }) => sideCenter.x > AXLE_X);

  expect(getRingName(getRightHalf(Math.PI / 2 + 0.1))).toBe(getRingName(getRightHalf(Math.PI / 2 - 0.1)));
});

test('the coil is square to the field when the flux is greatest', () => {
  const xs = createCoilHalves(0, STRAND_COUNT).flatMap(({ centerLine }) =>
    centerLine.map(({ x }) => Math.round(x)),
  );

  expect(new Set(xs)).toEqual(new Set([AXLE_X]));
});

test('the current arrows vanish when the flux is greatest', () => {
  expect(getArrowVectors(0).map(({ x, y }) => Math.hypot(x, y))).toEqual([0, 0, 0]);
});

test('no line passes through the coil when the flux is zero', () => {
  const phase = Math.PI / 2;

  expect(
    createForegroundLinePath(createFieldLines(2), phase, createCoilHalves(phase, STRAND_COUNT)),
  ).not.toContain('a');
});

test('the drawn winding grows with the turn count', () => {
  expect([1, 20, 100, 200, 500].map(computeStrandCount)).toEqual([1, 2, 3, 4, 6]);
});

test('the number of field lines grows with the flux density', () => {
  expect([0.1, 0.5, 1, 2].map((fluxDensity) => createFieldLines(fluxDensity).length)).toEqual([3, 5, 8, 14]);
});

test('every path is finite for any parameters and phase', () => {
  const anyPhase = fc.oneof(
    fc.integer({ min: 0, max: 8 }).map((index) => (index * Math.PI) / 2),
    fc.double({ min: 0, max: 3e4, noNaN: true }),
  );

  fc.assert(
    fc.property(createParametersArbitrary(PARAMETERS), anyPhase, ({ turnCount, fluxDensity }, phase) => {
      const halves = createCoilHalves(phase, computeStrandCount(turnCount));
      const paths = [
        ...halves.flatMap(({ strandPath, leadPath }) => [strandPath, leadPath]),
        createCurrentArrowPath(phase, halves),
        createForegroundLinePath(createFieldLines(fluxDensity), phase, halves),
      ];

      expect(paths.join()).not.toMatch(/NaN|Infinity|e[+-]/);
    }),
  );
});
