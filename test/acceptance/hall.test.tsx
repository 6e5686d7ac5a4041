import { advanceTime, getReadout, launchSimulation, press, typeParameters } from '../support/appDriver';
import { getDrawnSign } from '../support/renderedTree';

/** Returns the signs drawn on the upper and lower edges. */
function getEdgeSigns() {
  return { upper: getDrawnSign('upper-edge-charges'), lower: getDrawnSign('lower-edge-charges') };
}

test('acceptance 8: switching from holes to electrons changes the sign of the Hall voltage at once', async () => {
  await launchSimulation('hall');
  expect(getReadout('hallVoltage')).toBe('3.12 mV');

  await press('choice-carrierType-electrons');

  expect(getReadout('hallVoltage')).toBe('−3.12 mV');
});

test('acceptance 8: switching from holes to electrons swaps the + and − edges', async () => {
  await launchSimulation('hall');
  expect(getEdgeSigns()).toEqual({ upper: '−', lower: '+' });

  await press('choice-carrierType-electrons');
  await advanceTime(1);

  expect(getEdgeSigns()).toEqual({ upper: '+', lower: '−' });
});

test('the Hall coefficient has the sign of the carriers, whatever the directions', async () => {
  await launchSimulation('hall');

  await press('choice-carrierType-electrons');
  await press('choice-currentSign--1');

  expect(getReadout('hallCoefficient')).toBe('−6.24 × 10⁻⁷ m³/C');
});

test.each([
  ['624 pV', { current: '0.1', fluxDensity: '0.1', carrierDensity: '1e29', thickness: '1' }],
  ['62.4 kV', { current: '5', fluxDensity: '2', carrierDensity: '1e20', thickness: '0.01' }],
])('an end of the ranges reads %s', async (expectedText, textByName) => {
  await launchSimulation('hall');

  await typeParameters(textByName);

  expect(getReadout('hallVoltage')).toBe(expectedText);
});

test('the field can be reversed in presentation mode', async () => {
  await launchSimulation('hall');
  await press('enter-presentation');

  await press('choice-fieldSign--1');

  expect(getEdgeSigns()).toEqual({ upper: '+', lower: '−' });
});
