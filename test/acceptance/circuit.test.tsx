import {
  advanceFrame,
  advanceTime,
  getReadout,
  launchSimulation,
  press,
  typeParameter,
} from '../support/appDriver';
import { computeApparentStep } from '../support/displacements';
import { getPath, getSubpathStarts } from '../support/renderedTree';

/** Returns the x of one particle on the straight part of the top wire. */
function getTopWireParticleX() {
  return getSubpathStarts('wire-particles').find(({ x, y }) => y === 52 && x > 150).x;
}

/** Returns the apparent step of the top wire's particles in one frame: the nearest match among evenly spaced particles. */
async function measureApparentStep(framesPerSecond) {
  const spacing = 26;
  const initialX = getTopWireParticleX();
  await advanceTime(1 / framesPerSecond, framesPerSecond);
  return computeApparentStep(getTopWireParticleX() - initialX, spacing);
}

test('acceptance 4: 12 V across 100 Ω reads 0.12 A', async () => {
  await launchSimulation('circuit');

  expect(getReadout('current')).toBe('0.12 A');
});

test('acceptance 4: the particles stop at 0 V', async () => {
  await launchSimulation('circuit');
  await typeParameter('voltage', '0');
  const initialPath = getPath('wire-particles');

  await advanceTime(0.3);

  expect(getPath('wire-particles')).toBe(initialPath);
});

test('12 V across 1000 Ω reads 12 mA', async () => {
  await launchSimulation('circuit');

  await typeParameter('resistance', '1000');

  expect(getReadout('current')).toBe('12 mA');
});

test('the conventional current moves away from the positive terminal', async () => {
  await launchSimulation('circuit');

  expect(await measureApparentStep(60)).toBeGreaterThan(0);
});

test('electrons move toward the positive terminal', async () => {
  await launchSimulation('circuit');
  await press('choice-flowConvention-electrons');

  expect(await measureApparentStep(60)).toBeLessThan(0);
});

test('twice the current moves the particles twice as fast', async () => {
  await launchSimulation('circuit');
  const initialStep = await measureApparentStep(20);

  await typeParameter('voltage', '24');

  expect(await measureApparentStep(20)).toBeCloseTo(2 * initialStep, 0);
});

test('24 V across 1 Ω does not appear to stop or reverse at 30 fps', async () => {
  await launchSimulation('circuit');
  await typeParameter('voltage', '24');
  await typeParameter('resistance', '1');
  await advanceFrame();

  for (let frame = 0; frame < 10; frame++) {
    expect(await measureApparentStep(30)).toBeGreaterThan(5);
  }
});
