import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { induction } from '../../src/simulations/induction';
import {
  advanceFrame,
  advanceTime,
  getLabel,
  getReadout,
  launchSimulation,
  performAccessibilityAction,
  press,
  setAppActive,
  typeParameter,
} from '../support/appDriver';
import { parsePolylines } from '../support/pathText';
import { getAllText, getPaths, getVertices, measureFrame } from '../support/renderedTree';

function launchInduction() {
  return launchSimulation('induction', { catalog: [induction] });
}

function getStyle(testID) {
  return StyleSheet.flatten(screen.getByTestId(testID).props.style);
}

/** Returns where each arrowhead of a path points. Its first vertex is the tip, and its third is the notch. */
function getArrowDirections(element) {
  return parsePolylines(element.props.d).map(([tip, , notch]) => (tip.y < notch.y ? 'up' : 'down'));
}

/** Returns what the picture shows of the current, from left to right. */
function readCurrentIndicators() {
  const [layer] = ['positive-current', 'negative-current']
    .filter((testID) => getStyle(testID).opacity > 0)
    .map((testID) => screen.getByTestId(testID));
  const [pivot, tip] = getVertices('needle');
  return {
    nearWindings: [...new Set(getArrowDirections(within(layer).getByTestId('winding-arrows')))],
    leads: getArrowDirections(within(layer).getByTestId('lead-arrows')),
    poles: layer.queryAll(({ props }) => /^[NS]$/.test(props.content)).map(({ props }) => props.content),
    needle: tip.x < pivot.x ? 'left' : 'right',
  };
}

async function sendTouch(eventName, pageX, timestamp) {
  const touch = { identifier: 0, pageX, timestamp };
  await fireEvent(screen.getByTestId('drag-surface'), eventName, {
    nativeEvent: { ...touch, changedTouches: [touch] },
  });
}

// By the right-hand rule, a current up the near side makes a leftward field. It leaves the coil by the left
// lead and enters the meter's − terminal.
test('an approaching N pole makes the near face N', async () => {
  await launchInduction();

  await press('slow-pass');
  await advanceTime(0.7);

  expect(readCurrentIndicators()).toEqual({
    nearWindings: ['up'],
    leads: ['up', 'down'],
    poles: ['N', 'S'],
    needle: 'left',
  });
});

test('passing through reverses the current, the poles and the needle', async () => {
  await launchInduction();

  await press('slow-pass');
  await advanceTime(1.3);

  expect(readCurrentIndicators()).toEqual({
    nearWindings: ['down'],
    leads: ['down', 'up'],
    poles: ['S', 'N'],
    needle: 'right',
  });
});

test('the drawn wire runs from the left lead down the near side, as the arrows assume', async () => {
  await launchInduction();

  const [firstLoop] = parsePolylines(getPaths('near-windings')[0]);

  expect(firstLoop[0].x).toBeLessThan(200);
  expect(firstLoop[0].y).toBeLessThan(firstLoop.at(-1).y);
});

test('a drag to the right moves the magnet and its field with the finger', async () => {
  await launchInduction();
  const getOffsets = () =>
    ['magnet', 'field-lines'].map((testID) => getStyle(testID).transform[0].translateX);
  const expectedOffsets = getOffsets().map((offset) => expect.closeTo(offset + 60, 6));

  await sendTouch('responderGrant', 80, 5000);
  await sendTouch('responderMove', 140, 5080);
  await advanceFrame();

  expect(getOffsets()).toEqual(expectedOffsets);
});

test('a peak beyond 1 V is held and marked as over range', async () => {
  await launchInduction();
  await typeParameter('turnCount', '500');

  await press('fast-pass');
  await advanceTime(2);

  expect(getReadout('peakEmf')).toBe('2.17 V');
  expect(getAllText()).toContain('Over 1 V');
});

test('a return from the background induces nothing', async () => {
  const { services } = await launchInduction();
  await press('example-stopInside');
  await advanceTime(1.2);

  await setAppActive(false);
  services.frameScheduler.timestampMs += 60_000;
  await setAppActive(true);
  await advanceTime(0.2);

  expect(getReadout('current')).toBe('0 A');
});

test('a frame renders nothing once the last pulse has left the graph', async () => {
  const app = await launchInduction();
  await press('fast-pass');
  await advanceTime(6.5);
  await advanceFrame();

  expect((await measureFrame(app)).commitCount).toBe(0);
});

test('accessibility actions alone move the magnet and report its position and peak', async () => {
  await launchInduction();

  for (const actionName of ['slowPass', 'moveLeft', 'moveLeft', 'moveRight']) {
    await performAccessibilityAction('canvas', actionName);
    await advanceTime(2.2);
  }

  expect(getLabel('canvas')).toMatch(
    /still, 7 cm right of the coil’s center.* The last peak was 0\.115 V\.$/,
  );
});

test('the toolbar has no speed control', async () => {
  await launchInduction();

  expect(screen.queryByTestId('cycle-speed')).toBeNull();
});
