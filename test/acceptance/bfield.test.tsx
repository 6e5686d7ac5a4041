import { screen, within } from '@testing-library/react-native';
import { bfield } from '../../src/simulations/bfield';
import {
  getLabel,
  getReadout,
  launchSimulation,
  performCanvasActions,
  press,
  runTimers,
} from '../support/appDriver';
import {
  dragCanvas,
  getSpritePosition,
  getSubpaths,
  getTransform,
  longPressCanvas,
  tapCanvas,
} from '../support/fieldDriver';

const CENTER = { x: 0.5, y: 0.5 };

function launchMagneticField() {
  return launchSimulation('bfield', { catalog: [bfield] });
}

/** Places a magnet at the center, and turns its N pole to the top of the screen with the handle. */
async function addUprightMagnet() {
  await tapCanvas(CENTER);
  await tapCanvas(CENTER);
  await dragCanvas(getSpritePosition('rotation-handle'), { x: 0.5, y: 0.3 });
}

test('acceptance 6: a long press on one of two magnets leaves the other', async () => {
  await launchMagneticField();
  await tapCanvas({ x: 0.3, y: 0.5 });
  await tapCanvas({ x: 0.7, y: 0.5 });

  await longPressCanvas({ x: 0.3, y: 0.5 });

  expect(getReadout('magnetCount')).toBe('1 / 10');
  expect(getSpritePosition(/^source-/)).toEqual({ x: 0.7, y: 0.5 });
});

test('the eleventh magnet gets the toast', async () => {
  await launchMagneticField();
  await press('example-halbachArray');
  for (const x of [0.1, 0.3, 0.5, 0.7, 0.9]) {
    await tapCanvas({ x, y: 0.9 });
  }

  await tapCanvas({ x: 0.2, y: 0.1 });

  expect(getReadout('magnetCount')).toBe('10 / 10');
  expect(within(screen.getByTestId('toast')).getByText('Maximum 10 magnets')).toBeTruthy();
});

test('above a magnet that is turned N up, the arrowheads point up', async () => {
  await launchMagneticField();

  await addUprightMagnet();

  const axialArrowheads = getSubpaths('field-arrowheads').filter(
    ([{ x, y }]) => Math.abs(x - 200) < 30 && y < 150,
  );
  expect(axialArrowheads.map(([tip, corner]) => tip.y < corner.y)).toEqual([true, true]);
});

test('above a magnet that is turned N up, the compass needle settles pointing up', async () => {
  await launchMagneticField();

  await addUprightMagnet();
  await runTimers(2000);

  expect(getReadout('fieldAngle')).toBe('90°');
  expect(Math.sin((parseFloat(getTransform('compass-needle').rotate) * Math.PI) / 180)).toBeCloseTo(-1);
});

test('the N halves of the needles beside a magnet point toward its S end', async () => {
  await launchMagneticField();
  await press('example-singleMagnet');

  await press('toggle-showsNeedles');

  // A half is one corner of its base, then the step to the other corner, then the step to the tip.
  const sideNeedles = getSubpaths('needle-north-halves').filter(
    ([{ x, y }]) => Math.abs(x - 200) < 20 && Math.abs(y - 200) > 60,
  );
  expect(new Set(sideNeedles.map(([, , tipStep]) => Math.sign(tipStep.x)))).toEqual(new Set([-1]));
});

test('accessibility actions alone add, turn, move and remove magnets and move the compass', async () => {
  await launchMagneticField();

  await performCanvasActions([
    'add-magnet',
    'add-magnet',
    'remove',
    'select-next',
    'rotate-clockwise',
    'rotate-clockwise',
    'reverse',
    'move-right',
    'move-probe-right',
  ]);

  expect(getLabel('canvas')).toMatch(
    /^1 magnet\..* 55% from the left .* north pole 90° .* reads 173 µT\. Its needle points 90°/,
  );
});
