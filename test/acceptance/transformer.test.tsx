import { advanceTime, getReadout, launchSimulation, press, typeParameter } from '../support/appDriver';
import { getAllText, getPath, getVertices } from '../support/renderedTree';

/** Returns +1 when the first arrowhead of the top yoke points to the right, and −1 when it points to the left. */
function getFluxDirection() {
  const [tip, barb] = getVertices('flux-arrowheads');
  return Math.sign(tip.x - barb.x);
}

test('acceptance 7: 100 V on 100:50 turns reads V₂ = 50 V and I₁/I₂ = 0.5', async () => {
  await launchSimulation('transformer');

  expect(['secondaryVoltage', 'currentRatio'].map(getReadout)).toEqual(['50 V', '0.5']);
});

test('the 9 V adapter example fills every readout', async () => {
  await launchSimulation('transformer');
  const expectedReadouts = {
    secondaryVoltage: '9 V',
    primaryCurrent: '97.5 mA',
    secondaryCurrent: '1.3 A',
    currentRatio: '0.075',
    inverseCurrentRatio: '13.3',
    primaryPower: '11.7 W',
    secondaryPower: '11.7 W',
    peakFlux: '1.13 mWb',
    transformerKind: 'Step-down',
  };

  await press('example-adapter');

  expect(Object.keys(expectedReadouts).map(getReadout)).toEqual(Object.values(expectedReadouts));
});

test('more secondary than primary turns reads as step-up', async () => {
  await launchSimulation('transformer');

  await typeParameter('secondaryTurnCount', '101');

  expect(getReadout('transformerKind')).toBe('Step-up');
});

test('the graph gives the peak voltages over one true period', async () => {
  await launchSimulation('transformer');

  expect(getAllText()).toEqual(expect.arrayContaining(['v₁, peak 141 V', 'v₂, peak 70.7 V', '20 ms']));
});

test('the flux reverses after half of the two-second cycle', async () => {
  await launchSimulation('transformer');
  const initialDirection = getFluxDirection();

  await advanceTime(1);

  expect([initialDirection, getFluxDirection()]).toEqual([1, -1]);
});

test('a change of frequency at the same peak flux does not make the picture jump', async () => {
  await launchSimulation('transformer');
  await advanceTime(0.4);
  const initialPath = getPath('flux-arrowheads');

  await typeParameter('frequency', '100');
  await typeParameter('primaryVoltage', '200');

  expect(getPath('flux-arrowheads')).toBe(initialPath);
});

test('the badge includes the playback speed', async () => {
  await launchSimulation('transformer');

  await press('cycle-speed');

  expect(getAllText()).toContain('Shown at 1/25 speed');
});
