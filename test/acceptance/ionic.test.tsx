import { screen } from '@testing-library/react-native';
import {
  advanceFrame,
  advanceTime,
  getReadout,
  launchSimulation,
  press,
  typeParameter,
} from '../support/appDriver';
import { computeMedianDisplacement } from '../support/displacements';
import { getAllText, getArrowVector, getDrawnSign, getPath, getSubpathStarts } from '../support/renderedTree';

const BATTERY = { x: 200, y: 32 };

function getReadouts() {
  return ['electricField', 'mobility', 'driftVelocity', 'conductivity'].map(getReadout);
}

/** Returns the first capture of each match of `pattern` in the path, as a number. */
function readPathNumbers(testID, pattern) {
  return Array.from(getPath(testID).matchAll(pattern), ([, text]) => Number(text));
}

function getIonXs(species) {
  return getSubpathStarts(`${species}-discs`).map(({ x }) => x);
}

function getIonCounts() {
  return ['cation', 'anion'].map((species) => getIonXs(species).length);
}

/** Returns the x of the first particle on the top wire that is to the right of `minimumX`. */
function getWireParticleX(minimumX) {
  const xs = readPathNumbers('wire-particles', new RegExp(`M([\\d.]+) ${BATTERY.y}h`, 'g'));
  return Math.min(...xs.filter((x) => x > minimumX));
}

function describeElectrode(testID) {
  const { props } = screen.getByTestId(testID);
  const [translationX] = props.matrix.slice(4);
  return {
    side: translationX < BATTERY.x ? 'left' : 'right',
    sign: getDrawnSign(testID),
  };
}

test('the defaults read 25 µm/s and 0.965 S/m', async () => {
  await launchSimulation('ionic');

  expect(getReadouts()).toEqual(['500 V/m', '5 × 10⁻⁸ m²/(V·s)', '25 µm/s', '0.965 S/m']);
});

test('273 K halves the mobility, the drift velocity and the conductivity', async () => {
  await launchSimulation('ionic');

  await typeParameter('temperature', '273');

  expect(getReadouts()).toEqual(['500 V/m', '2.5 × 10⁻⁸ m²/(V·s)', '12.5 µm/s', '0.482 S/m']);
});

test('the field points from the positive anode, on the left, to the negative cathode', async () => {
  await launchSimulation('ionic');

  expect(describeElectrode('anode')).toEqual({ side: 'left', sign: '+' });
  expect(describeElectrode('cathode')).toEqual({ side: 'right', sign: '−' });
  expect(Math.sign(getArrowVector('field-arrow').x)).toBe(1);
});

test('the long plate of the battery, its positive terminal, is on the side of the anode', async () => {
  await launchSimulation('ionic');

  const plates = screen
    .getByTestId('battery')
    .queryAll(({ props }) => /^M\S+ \S+V\S+$/.test(props.d))
    .map(({ props }) => props.d.slice(1).split(/[ V]/).map(Number))
    .map(([x, top, bottom]) => ({ x, length: bottom - top }));

  const [leftPlate, rightPlate] = plates.sort((first, second) => first.x - second.x);
  expect(leftPlate.length).toBeGreaterThan(rightPlate.length);
});

test('cations drift right, to the cathode, and anions drift left, to the anode', async () => {
  await launchSimulation('ionic');
  const [cationXs, anionXs] = ['cation', 'anion'].map(getIonXs);

  await advanceTime(0.5);

  expect(computeMedianDisplacement(cationXs, getIonXs('cation'))).toBeGreaterThan(10);
  expect(computeMedianDisplacement(anionXs, getIonXs('anion'))).toBeLessThan(-10);
});

test('each tail trails behind its ion', async () => {
  await launchSimulation('ionic');

  expect(Math.max(...readPathNumbers('cation-tails', /q(\S+)/g))).toBeLessThan(0);
  expect(Math.min(...readPathNumbers('anion-tails', /q(\S+)/g))).toBeGreaterThan(0);
});

test('the current in both wires and its arrow run left, from the cathode through the battery to the anode', async () => {
  await launchSimulation('ionic');
  const getParticleXs = () => [120, 250].map(getWireParticleX);
  const initialXs = getParticleXs();

  await advanceFrame();

  expect(getParticleXs().map((x, index) => Math.sign(x - initialXs[index]))).toEqual([-1, -1]);
  expect(Math.sign(getArrowVector('current-arrow').x)).toBe(-1);
});

test('a higher concentration adds cations and anions in equal numbers, also while paused', async () => {
  await launchSimulation('ionic');
  await press('toggle-pause');
  const [initialCount] = getIonCounts();

  await typeParameter('concentration', '1');

  const [cationCount, anionCount] = getIonCounts();
  expect(cationCount).toBeGreaterThan(initialCount);
  expect(anionCount).toBe(cationCount);
});

test('the badge gives the ratio of the drawn drift to the true drift', async () => {
  await launchSimulation('ionic');
  await typeParameter('temperature', '273');
  const initialXs = getIonXs('cation');
  const metersPerUnit = 0.01 / 240;

  await advanceTime(2);

  const drawnSpeed = (computeMedianDisplacement(initialXs, getIonXs('cation')) * metersPerUnit) / 2;
  const [, factor] = /Drift sped up (\d+)×/.exec(getAllText().join());
  expect(drawnSpeed / 12.5e-6 / factor).toBeCloseTo(1, 1);
});
