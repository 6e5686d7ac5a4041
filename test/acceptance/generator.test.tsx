import { screen } from '@testing-library/react-native';
import {
  advanceFrame,
  advanceTime,
  getReadout,
  launchSimulation,
  press,
  typeParameter,
  typeParameters,
} from '../support/appDriver';
import { getAllText, getVertices, measureFrame } from '../support/renderedTree';

function getLampBrightness() {
  const [glow] = screen.getByTestId('lamp').queryAll(({ type }) => type === 'RNSVGCircle');
  return glow.props.fillOpacity;
}

test('the defaults read a 3 V peak, 45 mW and 0.955 Hz', async () => {
  await launchSimulation('generator');

  expect(['peakEmf', 'meanPower', 'frequency'].map(getReadout)).toEqual(['3 V', '45 mW', '0.955 Hz']);
});

describe('when the flux is greatest', () => {
  beforeEach(async () => {
    await launchSimulation('generator');
    // One step of 0.05 s at this rate turns the coil by 15°, and it starts at 45°.
    await typeParameter('angularFrequency', String(Math.PI / 12 / 0.05));
    for (let step = 0; step < 9; step++) {
      await press('step');
    }
  });

  test('the power reads zero', () => {
    expect(getReadout('power')).toBe('0 W');
  });

  test('the lamp is dark', () => {
    expect(getLampBrightness()).toBeCloseTo(0, 4);
  });

  test('the current arrows have no length', () => {
    const [tail, , , tip] = getVertices('current-arrows');

    expect(tip).toEqual(tail);
  });

  test('the marker of the cursor is on the time axis', () => {
    const [paneHeight, markerRadius] = [76, 4];
    const [cursorTop, markerTop] = getVertices('graph-cursor-line');

    expect(markerTop.y + markerRadius - cursorTop.y).toBeCloseTo(paneHeight / 2, 0);
  });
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
