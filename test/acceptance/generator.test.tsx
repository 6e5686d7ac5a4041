import { screen } from '@testing-library/react-native';
import {
  advanceFrame,
  advanceTime,
  getReadout,
  launchSimulation,
  press,
  typeParameter,
} from '../support/appDriver';
import { getAllText, measureFrame } from '../support/renderedTree';

/** Returns the absolute vertices of a drawn path. */
function getVertices(testID) {
  const matches = screen.getByTestId(testID).props.d.matchAll(/[ML](-?[\d.]+) (-?[\d.]+)/g);
  return Array.from(matches, ([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

function getLampBrightness() {
  const [glow] = screen.getByTestId('lamp').queryAll(({ type }) => type === 'RNSVGCircle');
  return glow.props.fillOpacity;
}

async function typeParameters(textByName) {
  for (const [name, text] of Object.entries(textByName)) {
    await typeParameter(name, text);
  }
}

test('the defaults read a 3 V peak, 45 mW and 0.955 Hz', async () => {
  await launchSimulation('generator');

  expect(['peakEmf', 'meanPower', 'frequency'].map(getReadout)).toEqual(['3 V', '45 mW', '0.955 Hz']);
});

test('the readouts, the lamp, the arrows and the cursor all show zero when the flux is greatest', async () => {
  await launchSimulation('generator');
  // One step of 0.05 s at this rate turns the coil by 15°, and it starts at 45°.
  await typeParameter('angularFrequency', String(Math.PI / 12 / 0.05));

  for (let step = 0; step < 9; step++) {
    await press('step');
  }

  const [cursorTop, cursorDot] = getVertices('graph-cursor-line');
  const [arrowTail, , , arrowTip] = getVertices('current-arrows');
  expect(getReadout('power')).toBe('0 W');
  expect(getLampBrightness()).toBeCloseTo(0, 4);
  expect(arrowTip).toEqual(arrowTail);
  expect(cursorDot.y - cursorTop.y).toBeCloseTo(76 / 2, 0);
});

test('the rotation arrow passes in front of the axle in the direction that the near side moves', async () => {
  await launchSimulation('generator');
  const [arrowPenultimate, arrowEnd] = getVertices('rotation-arrow').slice(-2);
  const getNearSideX = () => getVertices('coil-near-wires')[5].x;
  const initialX = getNearSideX();

  await advanceFrame();

  expect(Math.sign(getNearSideX() - initialX)).toBe(Math.sign(arrowEnd.x - arrowPenultimate.x));
});

test.each([
  { fluxDensity: '0.1', turnCount: '1', angularFrequency: '1', peak: '1 mV', unit: 'mV' },
  { fluxDensity: '2', turnCount: '500', angularFrequency: '100', peak: '1 kV', unit: 'kV' },
])('a peak of $peak spans a graph axis from −1 to 1 $unit', async ({ peak, unit, ...textByName }) => {
  await launchSimulation('generator');

  await typeParameters(textByName);

  expect(getAllText()).toEqual(expect.arrayContaining([`EMF in ${unit}, peak ${peak}`, '−1', '1']));
});

test('the slow-motion badge appears above 2 Hz', async () => {
  await launchSimulation('generator');
  await typeParameter('angularFrequency', '12.5');
  expect(getAllText()).not.toContain('Slow motion');

  await typeParameter('angularFrequency', '12.6');

  expect(getAllText()).toContain('Slow motion');
});

test('the lamp holds a steady brightness at 4× speed', async () => {
  await launchSimulation('generator');
  await press('cycle-speed');
  const initialBrightness = getLampBrightness();

  await advanceTime(0.05);

  expect(getLampBrightness()).toBe(initialBrightness);
});

test('the flux curve starts at its maximum, where the EMF is zero', async () => {
  await launchSimulation('generator');

  await press('toggle-showsFlux');

  const ys = getVertices('flux-curve').map(({ y }) => y);
  expect(ys[0]).toBe(Math.min(...ys));
});

test('a frame with the flux overlay, the thickest coil and a pulsing lamp changes at most 12 nodes', async () => {
  const app = await launchSimulation('generator');
  await press('toggle-showsFlux');
  await typeParameters({ fluxDensity: '2', turnCount: '500', angularFrequency: '9' });
  await advanceFrame();

  expect((await measureFrame(app)).changedNodeCount).toBeLessThanOrEqual(12);
});
