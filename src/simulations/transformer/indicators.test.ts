/** Derives every direction from the drawn geometry, with the right-hand rule. Screen y is down. */
import { createContext } from '../../../test/support/simulationFixtures';
import { getCoilPoint } from '../../drawing/symbols/Coil';
import { transformer } from '.';
import { computeParticleMotion } from './displayScales';
import { CORE, createWindingGeometry } from './geometry';
import {
  createArrowheadsPath,
  getCurrentArrowhead,
  getFieldArrowPoints,
  getFluxArrowheads,
  getPolaritySigns,
} from './indicators';

const DEFAULTS = createContext(transformer).parameters;
const CORE_CENTER = { x: CORE.x + CORE.width / 2, y: CORE.y + CORE.height / 2 };
const WINDINGS = {
  primary: createWindingGeometry('primary', 100),
  secondary: createWindingGeometry('secondary', 50),
};
const PHASE_STEP = 0.01;

function createState(phase) {
  return { parameters: DEFAULTS, phase, speed: 1 };
}

/** Returns the moment of `vector` at `position` about the core's center: positive when clockwise on screen. */
function measureCirculation(position, vector) {
  return (position.x - CORE_CENTER.x) * vector.y - (position.y - CORE_CENTER.y) * vector.x;
}

/** Returns the vector from an arrowhead's center to the tip of its drawn path. */
function getTipVector(arrowhead) {
  const [x, y] = createArrowheadsPath([arrowhead])
    .match(/[\d.]+/g)
    .map(Number);
  return { x: x - arrowhead.center.x, y: y - arrowhead.center.y };
}

/** Returns the clockwise moment of each drawn flux arrowhead. */
function measureFluxCirculations(phase) {
  return getFluxArrowheads(1, phase).map((arrowhead) =>
    measureCirculation(arrowhead.center, getTipVector(arrowhead)),
  );
}

function measureFluxChangeSign(phase) {
  return Math.sign(measureFluxCirculations(phase + 0.2)[0] - measureFluxCirculations(phase - 0.2)[0]);
}

/** Returns +1 if a current into the coil's first terminal magnetizes the core clockwise, and otherwise −1. */
function getWindingSense(windingName) {
  const { coil } = WINDINGS[windingName];
  const nearHalfDirection = Math.sign(getCoilPoint(coil, 0.5).x - getCoilPoint(coil, 0).x);
  // A current to the right across the front of a vertical coil produces an upward field inside it.
  return Math.sign(measureCirculation(coil, { x: 0, y: -nearHalfDirection }));
}

/** Returns +1 if the particles move toward the coil's first terminal, at which the route starts. */
function measureParticleInflowSign(windingName, phase) {
  const [before, after] = [phase, phase + PHASE_STEP].map(
    (samplePhase) => computeParticleMotion(windingName, createState(samplePhase)).travel,
  );
  return Math.sign(before - after);
}

/** Returns +1 if the current that the particles show magnetizes the core clockwise. */
function measureFieldSense(windingName, phase) {
  return getWindingSense(windingName) * measureParticleInflowSign(windingName, phase);
}

/** Returns the drawn sign of the terminal that is joined to the coil's first terminal. */
function getFirstTerminalSign(windingName, phase) {
  const { y } = WINDINGS[windingName].route.points[0];
  const signs = getPolaritySigns(windingName, phase);
  return signs.sort((first, second) => Math.abs(first.center.y - y) - Math.abs(second.center.y - y))[0].sign;
}

describe.each([1, 3, 5, 7])('at %d eighths of a cycle', (eighthCount) => {
  const phase = (eighthCount * Math.PI) / 4;

  test('all flux arrowheads circulate in one direction', () => {
    expect(new Set(measureFluxCirculations(phase).map(Math.sign)).size).toBe(1);
  });

  test('the current enters the positive terminal of the primary', () => {
    expect(measureParticleInflowSign('primary', phase)).toBe(getFirstTerminalSign('primary', phase));
  });

  test('the current leaves the positive terminal of the secondary', () => {
    expect(measureParticleInflowSign('secondary', phase)).toBe(-getFirstTerminalSign('secondary', phase));
  });

  test('the field of the secondary current opposes that of the primary current', () => {
    expect(measureFieldSense('secondary', phase)).toBe(-measureFieldSense('primary', phase));
  });

  test('the field of the secondary current opposes the change of flux', () => {
    expect(measureFieldSense('secondary', phase)).toBe(-measureFluxChangeSign(phase));
  });

  describe.each(['primary', 'secondary'])('in the %s winding', (windingName) => {
    test('the flux changes as v = N·dΦ/dt requires for the drawn winding sense and polarity', () => {
      expect(measureFluxChangeSign(phase)).toBe(
        getWindingSense(windingName) * getFirstTerminalSign(windingName, phase),
      );
    });

    test('the arrowhead on the coil continues the motion of the particles', () => {
      const { coil } = WINDINGS[windingName];
      const nearHalfDirection = Math.sign(getCoilPoint(coil, 0.5).x - getCoilPoint(coil, 0).x);

      expect(Math.sign(getTipVector(getCurrentArrowhead(windingName, coil, phase)).x)).toBe(
        nearHalfDirection * measureParticleInflowSign(windingName, phase),
      );
    });

    test('the field arrow follows the right-hand rule', () => {
      const points = getFieldArrowPoints(windingName, createState(phase));
      const [tail, tip] = [points[0], points.at(-1)];

      expect(Math.sign(measureCirculation(tail, { x: tip.x - tail.x, y: tip.y - tail.y }))).toBe(
        measureFieldSense(windingName, phase),
      );
    });
  });
});

test('the flux arrowheads vanish when the voltage peaks', () => {
  expect(getFluxArrowheads(1, Math.PI / 2)[0].signedLength).toBeCloseTo(0);
});
