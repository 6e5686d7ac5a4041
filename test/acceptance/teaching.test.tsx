import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { circuit } from '../../src/simulations/circuit';
import {
  getLabel,
  getParameterText,
  getReadout,
  launchSimulation,
  openSimulation,
  press,
  restartApp,
  savePreset,
  typeParameter,
} from '../support/appDriver';

const catalog = [circuit];
const launchCircuit = (options = {}) => launchSimulation('circuit', { catalog, ...options });

describe('the explanation', () => {
  test('substitutes the present values', async () => {
    await launchCircuit();
    await typeParameter('voltage', '6');

    await press('open-explanation');

    expect(screen.getByLabelText('I equals V over R equals 6 V over 100 Ω equals 60 mA')).toBeOnTheScreen();
  });

  test('its level is remembered, and sets the formula under the canvas', async () => {
    await launchCircuit();
    await press('open-explanation');

    await press('level-middleSchool');

    await restartApp({ catalog });
    await openSimulation('circuit');
    expect(getLabel('formula')).toMatch(/^I equals V divided by R/);
  });

  test.each([
    ['quadruples', 'That’s right.'],
    ['doubles', 'Not quite. The answer: It becomes four times as large'],
  ])('the answer %s is marked correct or incorrect, with the reason', async (answerKey, expectedVerdict) => {
    await launchCircuit();
    await press('open-explanation');

    await press(`answer-${answerKey}`);

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
    expect(screen.getByText(/^Doubling V also doubles I/)).toBeOnTheScreen();
  });

  test('an answered question opens its example', async () => {
    await launchCircuit();
    await press('open-explanation');
    await press('answer-doubles');

    await press('open-question-example');

    expect(getReadout('power')).toBe('5.76 W');
  });
});

describe('presentation mode', () => {
  test('keeps the display on until it is left', async () => {
    const { services } = await launchCircuit();

    await press('enter-presentation');
    await press('exit-presentation');

    expect(services.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test('steps through the presets in the order of saving', async () => {
    await launchCircuit();
    for (const voltage of ['3', '6']) {
      await typeParameter('voltage', voltage);
      await savePreset(voltage);
      await press('close-sheet');
    }
    await press('enter-presentation');
    const shownVoltages = [];

    for (const testID of ['next-preset', 'next-preset', 'previous-preset']) {
      await press(testID);
      shownVoltages.push(getParameterText('voltage'));
    }

    expect(shownVoltages).toEqual(['3 V', '6 V', '3 V']);
  });

  test('shows only the chosen slider', async () => {
    await launchCircuit();
    await press('enter-presentation');

    await press('next-slider');

    expect(screen.getAllByTestId(/^slider-/).map(({ props }) => props.testID)).toEqual(['slider-resistance']);
  });

  test('has no text under 20 pt', async () => {
    await launchCircuit();

    await press('enter-presentation');

    const fontSizes = screen.getAllByText(/./).map(({ props }) => StyleSheet.flatten(props.style).fontSize);
    expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(20);
  });
});
