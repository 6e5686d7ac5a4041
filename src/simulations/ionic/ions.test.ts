import fc from 'fast-check';
import { createParametersArbitrary } from '../../../test/support/simulationFixtures';
import { measureDistance } from '../../physics/vectors';
import { computePairCount, IMMERSION_DEPTH, locateIons } from './ions';
import { advanceIonic, INITIAL_MODEL } from './model';
import { PARAMETERS } from './parameters';

const DEFAULTS = { voltage: 5, concentration: 100, mobility: 5e-8, temperature: 298 };
const GAP = 0.01;
/** The drawn radius of the larger ion, in meters. */
const ION_RADIUS = 0.00033;

/** Any parameters, and the state after up to 1000 s at them. */
const anyStates = fc
  .tuple(createParametersArbitrary(PARAMETERS), fc.integer({ min: 0, max: 1e6 }))
  .map(([parameters, milliseconds]) => ({
    parameters,
    model: advanceIonic(INITIAL_MODEL, parameters, milliseconds / 1000),
  }));

function listIons(model, parameters, pairCount = computePairCount(parameters)) {
  const { cations, anions } = locateIons(model, parameters, pairCount);
  return [...cations, ...anions];
}

function sumScales(ions) {
  return ions.reduce((sum, { scale }) => sum + scale, 0);
}

/** Returns the length of the first ion's path over 100 rad of thermal phase, without drift. */
function measureThermalPath(temperature) {
  const positions = Array.from(
    { length: 1000 },
    (_, index) => listIons({ ...INITIAL_MODEL, thermalPhase: index / 10 }, { ...DEFAULTS, temperature })[0],
  );
  return positions
    .slice(1)
    .reduce((sum, position, index) => sum + measureDistance(position, positions[index]), 0);
}

test.each([
  ['cations', 'cathode', 0.0005],
  ['anions', 'anode', -0.0005],
])('the %s drift toward the %s', (species, _, expectedDisplacement) => {
  const [before, after] = [0, 0.0005].map(
    (ionDistance) => locateIons({ ...INITIAL_MODEL, ionDistance }, DEFAULTS, 25)[species],
  );

  const displacements = after.flatMap((ion, index) =>
    ion.scale === 1 && before[index].scale === 1 ? [ion.x - before[index].x] : [],
  );

  expect(displacements.length).toBeGreaterThan(15);
  expect(displacements).toEqual(displacements.map(() => expect.closeTo(expectedDisplacement, 9)));
});

test('the solution is neutral in any state', () => {
  fc.assert(
    fc.property(
      anyStates,
      fc.double({ min: 4, max: 25, noNaN: true }),
      ({ model, parameters }, pairCount) => {
        const { cations, anions } = locateIons(model, parameters, pairCount);

        expect(sumScales(cations)).toBe(sumScales(anions));
      },
    ),
  );
});

test('neither species accumulates in one half of the cell', () => {
  fc.assert(
    fc.property(anyStates, ({ model, parameters }) => {
      const { cations, anions } = locateIons(model, parameters, 25);
      const [cationCount, anionCount] = [cations, anions].map((ions) =>
        sumScales(ions.filter(({ x }) => x < GAP / 2)),
      );

      expect(Math.abs(cationCount - anionCount)).toBeLessThanOrEqual(4);
    }),
  );
});

test('every ion stays under the surface and above the ends of the electrodes', () => {
  fc.assert(
    fc.property(anyStates, ({ model, parameters }) => {
      const heights = listIons(model, parameters).map(({ y }) => y);

      expect(Math.min(...heights)).toBeGreaterThan(ION_RADIUS);
      expect(Math.max(...heights)).toBeLessThan(IMMERSION_DEPTH - ION_RADIUS);
    }),
  );
});

test('an ion changes sides only while it is small and behind an electrode', () => {
  const parameters = { voltage: 10, concentration: 2000, mobility: 1e-7, temperature: 373 };
  const frames = Array.from({ length: 150 }, (_, frame) =>
    listIons(advanceIonic(INITIAL_MODEL, parameters, frame / 60), parameters),
  );

  const wrappingIons = frames
    .slice(1)
    .flatMap((ions, frame) =>
      ions.flatMap((ion, index) =>
        measureDistance(ion, frames[frame][index]) > ION_RADIUS ? [ion, frames[frame][index]] : [],
      ),
    );

  expect(wrappingIons.length).toBeGreaterThan(0);
  expect(wrappingIons.filter(({ x, scale }) => scale > 0.15 || (x > 0 && x < GAP))).toEqual([]);
});

test('no parameter change moves an ion by more than its radius', () => {
  fc.assert(
    fc.property(anyStates, createParametersArbitrary(PARAMETERS), ({ model, parameters }, nextParameters) => {
      const [before, after] = [parameters, nextParameters].map((values) => listIons(model, values, 25));

      expect(Math.max(...after.map((ion, index) => measureDistance(ion, before[index])))).toBeLessThan(
        ION_RADIUS,
      );
    }),
  );
});

test('added ions leave the others where they are', () => {
  const [dilute, concentrated] = [5, 20].map((pairCount) => listIons(INITIAL_MODEL, DEFAULTS, pairCount));

  expect(concentrated).toEqual(expect.arrayContaining(dilute));
});

test('every doubling of the concentration adds ions', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 1000 }), (concentration) => {
      expect(computePairCount({ ...DEFAULTS, concentration: 2 * concentration })).toBeGreaterThan(
        computePairCount({ ...DEFAULTS, concentration }),
      );
    }),
  );
});

test('the thermal motion is wider at a higher temperature', () => {
  expect(measureThermalPath(373)).toBeGreaterThan(2 * measureThermalPath(273));
});
