import { screen } from '@testing-library/react-native';
import { wave } from '../../src/simulations/wave';
import {
  advanceFrame,
  advanceTime,
  getParameterText,
  getReadout,
  launchSimulation,
  press,
  typeParameter,
} from '../support/appDriver';
import { getAllText, getPath, getSubpathStarts, measureFrame } from '../support/renderedTree';

function launchWave() {
  return launchSimulation('wave', { catalog: [wave] });
}

/** Returns the canvas x at which each subpath starts. */
function getSubpathXs(testID) {
  return getSubpathStarts(testID).map(({ x }) => x);
}

function getMarkerWidth() {
  const [startX, endX] = getSubpathXs('marker-guides');
  return endX - startX;
}

/** Returns how far the marked crest moves in one frame, in spans of the wavelength marker. */
async function measureCrestStep(framesPerSecond) {
  const [initialX] = getSubpathXs('crest-marker');
  await advanceTime(1 / framesPerSecond, framesPerSecond);
  return (getSubpathXs('crest-marker')[0] - initialX) / getMarkerWidth();
}

test('a wavelength of 1.5 at 4 Hz reads 6 unit/s', async () => {
  await launchWave();

  await typeParameter('wavelength', '1.5');
  await typeParameter('frequency', '4');

  expect(getReadout('waveSpeed')).toBe('6 unit/s');
});

test('at 2 Hz a crest moves forward by a tenth of the wavelength marker in 50 ms', async () => {
  await launchWave();
  await typeParameter('wavelength', '1.5');
  await typeParameter('frequency', '2');

  expect(await measureCrestStep(20)).toBeCloseTo(0.1, 2);
});

test('a frequency change does not make the picture jump', async () => {
  await launchWave();
  await advanceTime(0.3);
  const initialPath = getPath('electric-positive-lobes');

  await typeParameter('frequency', '2.7');

  expect(getPath('electric-positive-lobes')).toBe(initialPath);
});

test('in a vacuum, 2 Hz halves the wavelength', async () => {
  await launchWave();
  await press('toggle-isVacuum');

  await typeParameter('frequency', '2');

  expect(getParameterText('wavelength')).toBe('0.5');
});

test('the near half of each field is drawn over the far half of the other', async () => {
  await launchWave();

  expect(screen.getAllByTestId(/-lobes$/).map(({ props }) => props.testID)).toEqual([
    'magnetic-negative-lobes',
    'electric-negative-lobes',
    'electric-positive-lobes',
    'magnetic-positive-lobes',
  ]);
});

test('with both fields hidden, only the wavefronts are drawn', async () => {
  await launchWave();

  await press('toggle-showsElectricField');
  await press('toggle-showsMagneticField');

  expect(screen.getAllByTestId(/-lobes$|^wavefronts$/).map(({ props }) => props.testID)).toEqual([
    'wavefronts',
  ]);
});

test('the energy flow is steady where it would pulse more than three times a second', async () => {
  await launchWave();
  await press('toggle-showsPoyntingVector');
  await typeParameter('frequency', '2');
  const initialPath = getPath('energy-beam');

  await advanceFrame();

  expect(getPath('energy-beam')).toBe(initialPath);
});

test('the shortest wavelength with every layer stays within the frame budget', async () => {
  const app = await launchWave();
  await press('toggle-showsPoyntingVector');
  await typeParameter('wavelength', '0.2');
  await typeParameter('amplitude', '1');

  const { changedNodeCount, pathByteCount } = await measureFrame(app);

  expect(changedNodeCount).toBeLessThanOrEqual(12);
  expect(pathByteCount).toBeLessThanOrEqual(12 * 1024);
});

describe('at 5 Hz and 4× speed', () => {
  beforeEach(async () => {
    await launchWave();
    await typeParameter('frequency', '5');
    await press('cycle-speed');
  });

  test('a crest moves forward by less than half a wavelength in a frame at 30 fps', async () => {
    const step = await measureCrestStep(30);

    expect(step).toBeGreaterThan(0);
    expect(step).toBeLessThan(0.5);
  });

  test('a badge gives the speed that is shown', async () => {
    const shownSpeed = (await measureCrestStep(30)) / (5 / 30);

    expect(getAllText()).toContain(`Shown at ${shownSpeed.toFixed(1)}× speed`);
  });
});
