import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { capacitor } from '../../src/simulations/capacitor';
import {
  advanceTime,
  getReadout,
  launchSimulation,
  performAccessibilityAction,
  press,
  typeParameter,
} from '../support/appDriver';
import { computeApparentStep } from '../support/displacements';
import { getAllText, getArrowVector, getPath, getSubpathStarts } from '../support/renderedTree';

const PARTICLE_SPACING = 26;

function launchCapacitor() {
  return launchSimulation('capacitor', { catalog: [capacitor] });
}

async function tapCanvas() {
  await act(() => fireGestureHandler(getByGestureTestId('capacitor-tap'), [{ state: State.ACTIVE }]));
}

/** Returns +1 if the particles in the resistor move toward the capacitor in the next frame, and −1 if away. */
async function measureFlowSign() {
  const getPosition = () => getSubpathStarts('wire-particles').find(({ x, y }) => y === 30 && x > 200).x;
  const initialX = getPosition();
  await advanceTime(1 / 60);
  return Math.sign(computeApparentStep(getPosition() - initialX, PARTICLE_SPACING));
}

function countSigns() {
  return getSubpathStarts('negative-signs').length;
}

test('acceptance 5: 10 kΩ and 100 µF read τ = 1.0 s, and 63% of 5 V at 1 s', async () => {
  await launchCapacitor();

  await advanceTime(1);

  expect(['timeConstant', 'time', 'voltage'].map(getReadout)).toEqual(['1.0 s', '1 s', '3.16 V']);
});

test('a tap on the canvas discharges from the present charge', async () => {
  await launchCapacitor();
  await typeParameter('sourceVoltage', '10');
  await advanceTime(1);

  await tapCanvas();

  expect(['time', 'voltage', 'current'].map(getReadout)).toEqual(['0 s', '6.32 V', '−632 µA']);
});

test('the canvas action discharges and then charges again', async () => {
  await launchCapacitor();
  await advanceTime(1);

  await performAccessibilityAction('canvas', 'toggleChargingMode');
  const dischargingCurrent = getReadout('current');
  await performAccessibilityAction('canvas', 'toggleChargingMode');

  expect([dischargingCurrent, getReadout('current')]).toEqual(['−316 µA', '184 µA']);
});

test.each([
  { exampleKey: 'doubleResistance', expectedSign: 1, expectedIsBatteryInLoop: true },
  { exampleKey: 'discharge', expectedSign: -1, expectedIsBatteryInLoop: false },
  { exampleKey: 'weakerBattery', expectedSign: -1, expectedIsBatteryInLoop: true },
])(
  'the picture shows the direction and the loop of the current in the example $exampleKey',
  async ({ exampleKey, expectedSign, expectedIsBatteryInLoop }) => {
    await launchCapacitor();

    await press(`example-${exampleKey}`);

    expect({
      arrowSign: Math.sign(getArrowVector('current-arrow').x),
      flowSign: await measureFlowSign(),
      isLeverOnBatteryWire: getPath('switch-lever').endsWith(' 30'),
      hasParticlesAtBattery: getSubpathStarts('wire-particles').some(({ x }) => x < 50),
    }).toEqual({
      arrowSign: expectedSign,
      flowSign: expectedSign,
      isLeverOnBatteryWire: expectedIsBatteryInLoop,
      hasParticlesAtBattery: expectedIsBatteryInLoop,
    });
  },
);

test('the field points from the positive upper plate to the negative lower plate', async () => {
  await launchCapacitor();

  await advanceTime(1);

  const [tail, tip] = getSubpathStarts('field-lines');
  const ys = [getSubpathStarts('positive-signs')[0], tail, tip, getSubpathStarts('negative-signs')[0]].map(
    ({ y }) => y,
  );
  expect(ys).toEqual([...ys].sort((a, b) => a - b));
});

test('the plates keep their ten signs of 50 µC when C doubles', async () => {
  await launchCapacitor();
  await advanceTime(6, 20);

  await typeParameter('capacitance', '200');

  expect(countSigns()).toBe(10);
});

test('the time axis holds when τ doubles', async () => {
  await launchCapacitor();

  await typeParameter('resistance', '20');

  expect(getAllText()).toEqual(expect.arrayContaining(['τ = 2.0 s', '5 s']));
});

test('a τ of 10 ms shows the slow-motion badge and true times', async () => {
  await launchCapacitor();

  await press('example-shortPulse');

  expect(getAllText()).toEqual(
    expect.arrayContaining([expect.stringMatching(/× slower$/), 'τ = 10 ms', '50 ms']),
  );
});

test('a screen reader reads the graphs at τ', async () => {
  await launchCapacitor();

  await performAccessibilityAction('graph-time', 'increment');
  await performAccessibilityAction('graph-time', 'increment');

  expect(screen.getByTestId('graph-time')).toHaveAccessibilityValue({
    text: 'At τ = 1.0 s: charge 316 µC, current 184 µA, voltage 3.16 V',
  });
});
