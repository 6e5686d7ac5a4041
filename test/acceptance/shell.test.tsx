import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFaultyCatalog } from '../../dev/faultyCatalog';
import { circuit } from '../../src/simulations/circuit';
import {
  advanceTime,
  getLabel,
  getParameterText,
  launchSimulation,
  openSimulation,
  performAccessibilityAction,
  press,
  restartApp,
  runTimers,
  savePreset,
  setAppActive,
  typeParameter,
} from '../support/appDriver';

const catalog = [circuit];
const launchCircuit = (options = {}) => launchSimulation('circuit', { catalog, ...options });

describe('the clock', () => {
  test.each([
    ['in the background', () => setAppActive(false)],
    ['under the explanation', () => press('open-explanation')],
    ['under the presets', () => press('open-presets')],
    ['after leaving', () => press('go-back')],
  ])('stops %s', async (_, hideSimulation) => {
    const { services } = await launchCircuit();

    await hideSimulation();

    expect(services.frameScheduler.pendingRequestCount).toBe(0);
  });

  test('causes no jump on returning from the background', async () => {
    await launchCircuit();
    const initialPath = screen.getByTestId('wire-particles').props.d;
    await setAppActive(false);
    await advanceTime(10.3);

    await setAppActive(true);
    await advanceTime(1 / 60);

    expect(screen.getByTestId('wire-particles').props.d).toBe(initialPath);
  });

  test('opens paused with reduced motion', async () => {
    await launchCircuit({ isMotionReduced: true });

    expect(getLabel('toggle-pause')).toBe('Play');
  });
});

describe('a slider', () => {
  test('makes one undo step of a drag', async () => {
    await launchCircuit();
    // The thumb's center travels 240 pt, so 10 pt is 1 V.
    await fireEvent(screen.getByTestId('track-voltage'), 'layout', {
      nativeEvent: { layout: { width: 264 } },
    });
    await act(() =>
      fireGestureHandler(
        getByGestureTestId('pan-voltage'),
        [132, 142, 152].map((x) => ({ state: State.ACTIVE, x })),
      ),
    );
    expect(getParameterText('voltage')).toBe('14 V');

    await press('undo');

    expect(getParameterText('voltage')).toBe('12 V');
  });

  test('moves one stop for a screen-reader action', async () => {
    await launchCircuit();

    await performAccessibilityAction('adjustable-resistance', 'decrement');

    expect(getParameterText('resistance')).toBe('80 Ω');
  });

  test('keeps a typed value between its stops', async () => {
    await launchCircuit();

    await typeParameter('resistance', '４，７');

    expect(getParameterText('resistance')).toBe('4.7 Ω');
  });

  test.each(['30', '1e999'])('clamps a typed %s with a notice', async (text) => {
    await launchCircuit();

    await typeParameter('voltage', text);

    expect(getParameterText('voltage')).toBe('24 V');
    expect(screen.getByText('Above the range, so set to 24 V')).toBeOnTheScreen();
  });

  test.each([
    ['', /^Type a number/],
    ['ten', /^That is not a number/],
    ['1,000', /^The comma is ambiguous/],
  ])('shows an error for %j and changes nothing', async (text, expectedError) => {
    await launchCircuit();

    await typeParameter('resistance', text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    await press('dialog-cancel');
    expect(getParameterText('resistance')).toBe('100 Ω');
  });
});

describe('the last state', () => {
  test.each([
    ['a second after a change', () => runTimers(1000)],
    ['on leaving', () => press('go-back')],
    ['on going to the background', () => setAppActive(false)],
  ])('is saved %s', async (_, triggerSave) => {
    await launchCircuit();
    await typeParameter('voltage', '7');

    await triggerSave();

    await restartApp({ catalog });
    await openSimulation('circuit');
    expect(getParameterText('voltage')).toBe('12 V');
    await press('resume');
    expect(getParameterText('voltage')).toBe('7 V');
  });

  async function reopenAfter(editSimulation) {
    await editSimulation();
    await press('go-back');
    await openSimulation('circuit');
  }

  test('survives opening and leaving without a change', async () => {
    await launchCircuit();
    await reopenAfter(() => typeParameter('voltage', '7'));

    await reopenAfter(() => advanceTime(1));

    expect(screen.getByText('Resume')).toBeOnTheScreen();
  });

  test('is offered only until the first change', async () => {
    await launchCircuit();
    await reopenAfter(() => typeParameter('voltage', '7'));

    await typeParameter('voltage', '8');

    expect(screen.queryByText('Resume')).toBeNull();
  });

  test('is not offered when it equals the defaults', async () => {
    await launchCircuit();
    await typeParameter('voltage', '7');
    await press('reset');

    await reopenAfter(() => advanceTime(1));

    expect(screen.queryByText('Resume')).toBeNull();
  });
});

test('a rendering error offers a reset, which keeps the presets', async () => {
  await launchCircuit({ catalog: createFaultyCatalog(catalog) });
  await savePreset('Demo A');
  await press('close-sheet');
  // React logs every error that a boundary catches.
  console.error.mockImplementation(() => undefined);
  await advanceTime(1.5);

  await press('recover');

  await press('open-presets');
  expect(screen.getByText('Demo A')).toBeOnTheScreen();
});
