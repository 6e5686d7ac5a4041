import { CANVAS_BOUNDS, createChargeLayout } from '../../../bench/fieldLayouts';
import { parsePathPoints } from '../../../test/support/fieldFixtures';
import { COULOMB_LAW } from '../../physics/field/coulombLaw';
import { findNearestPoint } from '../../physics/field/findNearestPoint';
import { measureDistance } from '../../physics/vectors';
import { FieldRenderer } from './FieldRenderer';
import { createParticlePath } from './particlePath';

const CENTER = { x: 200, y: 200 };

function getParticles(charges, elapsedSeconds, budget = 200) {
  const { lines } = new FieldRenderer(COULOMB_LAW, CANVAS_BOUNDS, 'coarse').renderScene(charges);
  return parsePathPoints(createParticlePath(lines, elapsedSeconds, budget)).flat();
}

test.each([
  ['away from a positive charge', 1],
  ['toward a negative charge', -1],
])('particles move %s', (_, chargeSign) => {
  const [earlier, later] = [1, 1.05].map((seconds) => getParticles([{ ...CENTER, chargeSign }], seconds));

  const radialSigns = earlier
    .filter((particle) => Math.abs(measureDistance(particle, CENTER) - 110) < 70)
    .map((particle) =>
      Math.sign(
        measureDistance(findNearestPoint(later, particle), CENTER) - measureDistance(particle, CENTER),
      ),
    );
  expect(new Set(radialSigns)).toEqual(new Set([chargeSign]));
});

test.each([200, 112, 50])('a full canvas uses most of a budget of %d particles, and no more', (budget) => {
  const { length } = getParticles(createChargeLayout(1, 20, 'positive'), 2, budget);

  expect(length).toBeLessThanOrEqual(budget);
  expect(length).toBeGreaterThan(0.6 * budget);
});
