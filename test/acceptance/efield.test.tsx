import { screen, within } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { efield } from '../../src/simulations/efield';
import { LIGHT_PALETTE } from '../../src/theme/palettes';
import {
  advanceFrame,
  advanceTime,
  getLabel,
  getReadout,
  launchSimulation,
  performCanvasActions,
  press,
  runTimers,
} from '../support/appDriver';
import {
  beginTouch,
  dragCanvas,
  getSpritePosition,
  getSubpaths,
  getTransform,
  longPressCanvas,
  tapCanvas,
} from '../support/fieldDriver';

const LEFT = { x: 0.3, y: 0.5 };
const RIGHT = { x: 0.7, y: 0.5 };

function launchElectricField() {
  return launchSimulation('efield', { catalog: [efield] });
}

function getChargeFill(id) {
  const [disc] = screen.getByTestId(`source-${id}`).queryAll(({ type }) => type === 'RNSVGCircle');
  return disc.props.fill.payload;
}

function isNear(point, { x, y }) {
  return Math.hypot(point.x - 400 * x, point.y - 400 * y) < 14;
}

test('an empty canvas shows the hint', async () => {
  await launchElectricField();

  expect(screen.getByText('Tap to place')).toBeTruthy();
});

test('the frames of an empty canvas render nothing', async () => {
  const app = await launchElectricField();
  const { commitCount } = app;

  await advanceTime(0.5);

  expect(app.commitCount).toBe(commitCount);
});

test('acceptance 2: a tap and a long press place a red + and a blue −, and lines run from + to −', async () => {
  await launchElectricField();

  await tapCanvas(LEFT);
  await longPressCanvas(RIGHT);

  expect([1, 2].map(getChargeFill)).toEqual(
    [LIGHT_PALETTE.positiveFill, LIGHT_PALETTE.negativeFill].map(processColor),
  );
  const linesFromPositive = getSubpaths('field-lines').filter((points) => isNear(points[0], LEFT));
  expect(linesFromPositive).toHaveLength(16);
  expect(linesFromPositive.filter((points) => isNear(points.at(-1), RIGHT)).length).toBeGreaterThanOrEqual(7);
});

test('acceptance 3: with 20 charges, a tap adds none and shows the toast', async () => {
  await launchElectricField();
  await press('example-parallelPlates');
  await tapCanvas({ x: 0.2, y: 0.1 });
  await tapCanvas({ x: 0.5, y: 0.1 });

  await tapCanvas({ x: 0.8, y: 0.1 });

  expect(getReadout('chargeCount')).toBe('20 / 20');
  expect(within(screen.getByTestId('toast')).getByText('Maximum 20 charges')).toBeTruthy();
});

test('frames that take longer than 24 ms reduce the number of particles', async () => {
  await launchElectricField();
  await press('example-parallelPlates');
  const initialCount = getSubpaths('field-particles').length;

  await advanceTime(3, 30);

  expect(getSubpaths('field-particles').length).toBeLessThan(initialCount / 2);
});

test('a ring fills while the finger is held', async () => {
  await launchElectricField();
  await beginTouch(LEFT);

  await runTimers(200);

  const [filledLength, circumference] = screen.getByTestId('long-press-ring').props.strokeDasharray;
  expect(filledLength / circumference).toBeCloseTo(0.5, 1);
});

test('the lines follow a dragged charge while the clock is paused', async () => {
  await launchElectricField();
  await press('example-dipole');
  await press('toggle-pause');
  const target = { x: 0.2, y: 0.8 };

  await (await beginTouch(LEFT)).moveTo(target);
  await advanceFrame();

  expect(getSpritePosition('source-1')).toEqual(target);
  expect(getSubpaths('field-lines').filter((points) => isNear(points[0], target))).toHaveLength(16);
});

test('a touch move and its frame are one commit', async () => {
  const app = await launchElectricField();
  await press('example-dipole');
  const touch = await beginTouch(LEFT);
  await touch.moveTo({ x: 0.2, y: 0.6 });
  await advanceFrame();
  const previousCommitCount = app.commitCount;

  await touch.moveTo({ x: 0.2, y: 0.8 });
  await advanceFrame();

  expect(app.commitCount - previousCommitCount).toBe(1);
});

test('a cancelled drag is a complete undo step', async () => {
  await launchElectricField();
  await press('example-dipole');
  const touch = await beginTouch(LEFT);
  await touch.moveTo({ x: 0.2, y: 0.8 });
  await touch.cancel();
  await dragCanvas(RIGHT, { x: 0.9, y: 0.9 });

  await press('undo');

  expect(['source-1', 'source-2'].map(getSpritePosition)).toEqual([{ x: 0.2, y: 0.8 }, RIGHT]);
});

test('the probe 0.25 m above a positive charge reads 144 V/m and 36 V, and points up', async () => {
  await launchElectricField();
  await tapCanvas({ x: 0.5, y: 0.5 });

  await dragCanvas(getSpritePosition('probe'), { x: 0.5, y: 0.25 });

  expect(['fieldStrength', 'potential'].map(getReadout)).toEqual(['144 V/m', '36 V']);
  expect(getTransform('probe-arrow')).toEqual({ rotate: '-90deg' });
});

test('the equipotentials of a lone charge are circles at multiples of 10 V', async () => {
  await launchElectricField();
  await tapCanvas({ x: 0.5, y: 0.5 });

  await press('toggle-showsEquipotentials');

  const potentials = getSubpaths('equipotentials').map(
    ([{ x, y }]) => (8.99 * 400) / Math.hypot(x - 200, y - 200),
  );
  expect(potentials.slice(-8).map(Math.round)).toEqual([20, 30, 40, 50, 60, 70, 80, 90]);
});

test('the toolbar changes the sign of the selected charge', async () => {
  await launchElectricField();
  await press('example-dipole');
  await tapCanvas(LEFT);

  await press('reverse-source');

  expect(getLabel('canvas')).toMatch(/^2 charges: 0 positive and 2 negative/);
});

test('accessibility actions alone add, select, move, reverse and remove charges and move the probe', async () => {
  await launchElectricField();

  await performCanvasActions([
    'add-negative',
    'add-positive',
    'remove',
    'select-next',
    'reverse',
    'move-up',
    'move-probe-down',
  ]);

  expect(getLabel('canvas')).toBe(
    '1 charge: 1 positive and 0 negative. A positive charge is selected, 50% from the left and 55% from the bottom. ' +
      'The probe, 50% from the left and 80% from the bottom, reads 144 V/m and 36 V.',
  );
});
