import { act, render, screen } from '@testing-library/react-native';
import { computeMedianDisplacement } from '../../../test/support/displacements';
import { parsePolylines, parseVertices } from '../../../test/support/pathText';
import { getArrowVector, getDrawnSign, getPath, getPaths } from '../../../test/support/renderedTree';
import { createContext, setParameters } from '../../../test/support/simulationFixtures';
import { hall } from '.';
import { SimulationStore } from '../../stores/SimulationStore';
import { HallCanvas } from './HallCanvas';

/** Directions on the screen, which has y down. */
const DIRECTIONS = { right: [1, 0], left: [-1, 0], down: [0, 1], up: [0, -1] };
const OPPOSITES = { up: 'down', down: 'up', '+': '−', '−': '+' };
const { translate } = createContext(hall);

/** Renders the steady defaults, and then changes `parameters` as a user does. */
async function renderCanvas(parameters = {}, { isPaused = false } = {}) {
  const store = new SimulationStore(hall);
  store.setPaused(isPaused);
  await render(<HallCanvas store={store} translate={translate} />);
  await act(() => setParameters(store, parameters));
  return store;
}

function advanceClock(store, seconds) {
  return act(() => store.advanceFrame(seconds));
}

function getDirection(testID) {
  const { x, y } = getArrowVector(testID);
  return [Math.sign(x), Math.sign(y)];
}

/** Returns the median step of the carriers in `seconds`, which ignores those that wrap around or rest on an edge. */
async function measureCarrierStep(store, seconds) {
  const starts = parseVertices(getPaths('carriers')[0]);
  await advanceClock(store, seconds);
  const ends = parseVertices(getPaths('carriers')[0]);
  const [x, y] = ['x', 'y'].map((axis) =>
    computeMedianDisplacement(
      starts.map((point) => point[axis]),
      ends.map((point) => point[axis]),
    ),
  );
  return { x, y };
}

function measureForceRatio() {
  return -getArrowVector('electric-force').y / getArrowVector('magnetic-force').y;
}

describe.each`
  carrierType    | currentSign | fieldSign | drift      | deflection | lowerEdge
  ${'holes'}     | ${1}        | ${1}      | ${'right'} | ${'down'}  | ${'+'}
  ${'holes'}     | ${1}        | ${-1}     | ${'right'} | ${'up'}    | ${'−'}
  ${'holes'}     | ${-1}       | ${1}      | ${'left'}  | ${'up'}    | ${'−'}
  ${'holes'}     | ${-1}       | ${-1}     | ${'left'}  | ${'down'}  | ${'+'}
  ${'electrons'} | ${1}        | ${1}      | ${'left'}  | ${'down'}  | ${'−'}
  ${'electrons'} | ${1}        | ${-1}     | ${'left'}  | ${'up'}    | ${'+'}
  ${'electrons'} | ${-1}       | ${1}      | ${'right'} | ${'up'}    | ${'+'}
  ${'electrons'} | ${-1}       | ${-1}     | ${'right'} | ${'down'}  | ${'−'}
`(
  '$carrierType with currentSign $currentSign and fieldSign $fieldSign',
  ({ drift, deflection, lowerEdge, ...choices }) => {
    let store;

    beforeEach(async () => {
      store = await renderCanvas(choices);
      await act(() => store.updateModel((model) => ({ ...model, travelSinceSwitch: 0.1 })));
    });

    test(`the carriers move ${drift} and ${deflection} during the build-up`, async () => {
      const { x, y } = await measureCarrierStep(store, 0.1);

      expect([Math.sign(x), Math.sign(y)]).toEqual([DIRECTIONS[drift][0], DIRECTIONS[deflection][1]]);
    });

    test(`v points ${drift}, the magnetic force ${deflection} and the electric force against it`, () => {
      expect(['velocity', 'magnetic-force', 'electric-force'].map(getDirection)).toEqual(
        [drift, deflection, OPPOSITES[deflection]].map((name) => DIRECTIONS[name]),
      );
    });

    test(`the lower edge is ${lowerEdge} and the upper edge is its opposite`, () => {
      expect(['lower-edge-charges', 'upper-edge-charges'].map(getDrawnSign)).toEqual([
        lowerEdge,
        OPPOSITES[lowerEdge],
      ]);
    });

    test(`the voltmeter reads ${lowerEdge}3.12 mV`, () => {
      const [text] = screen
        .getByTestId('voltmeter-reading')
        .queryAll(({ props }) => props.content?.endsWith('mV'));

      expect(text.props.content).toBe(`${lowerEdge}3.12 mV`);
    });
  },
);

test.each([
  ['holes', '+'],
  ['electrons', '−'],
])('%s are drawn with a %s sign', async (carrierType, expectedSign) => {
  await renderCanvas({ carrierType });

  expect(getDrawnSign('carriers')).toBe(expectedSign);
});

test.each([
  [1, 'right'],
  [-1, 'left'],
])('the arrow of currentSign %i points %s, for electrons too', async (currentSign, direction) => {
  await renderCanvas({ currentSign, carrierType: 'electrons' });

  expect(getDirection('current-arrow')).toEqual(DIRECTIONS[direction]);
});

test.each([
  [1, 'field-crosses'],
  [-1, 'field-dots'],
])('fieldSign %i draws no %s', async (fieldSign, testID) => {
  await renderCanvas({ fieldSign });

  expect(screen.queryAllByTestId(testID)).toEqual([]);
});

test.each([1, -1])(
  'the arrow of fieldSign %i runs along the thickness, toward the front if positive',
  async (fieldSign) => {
    await renderCanvas({ fieldSign });
    const [field, frontToBack] = ['field-arrow', 'thickness-dimension'].map(getArrowVector);

    const cosine =
      (field.x * frontToBack.x + field.y * frontToBack.y) /
      (Math.hypot(field.x, field.y) * Math.hypot(frontToBack.x, frontToBack.y));

    expect(cosine).toBeCloseTo(-fieldSign);
  },
);

test('a thicker slab is drawn deeper', async () => {
  const store = await renderCanvas();
  const getBackEdgeY = () => Math.min(...parseVertices(getPaths('slab-top')[0]).map(({ y }) => y));
  const initialY = getBackEdgeY();

  await act(() => store.setParameter('thickness', 1e-3));

  expect(getBackEdgeY()).toBeLessThan(initialY);
});

test('the two contacts are directly opposite each other', async () => {
  await renderCanvas();

  expect(screen.getByTestId('upper-contact').props.x).toBe(screen.getByTestId('lower-contact').props.x);
});

test('the lead from the lower contact ends at the + terminal', async () => {
  await renderCanvas();
  const [terminal] = parseVertices(getPaths('positive-terminal')[0]);
  const leads = parsePolylines(getPath('voltmeter-leads'));

  const lead = leads.find(
    (points) => Math.hypot(points.at(-1).x - terminal.x, points.at(-1).y - terminal.y) < 30,
  );

  expect(Math.abs(lead[0].y - screen.getByTestId('lower-contact').props.y)).toBeLessThan(2);
});

test('the electric force is weaker than the magnetic force soon after a switch', async () => {
  const store = await renderCanvas({ fieldSign: -1 });

  await advanceClock(store, 0.3);

  expect(measureForceRatio()).toBeLessThan(0.4);
});

test('the electric force balances the magnetic force once the build-up ends', async () => {
  const store = await renderCanvas({ fieldSign: -1 });

  await advanceClock(store, 10);

  expect(measureForceRatio()).toBeCloseTo(1);
});

test('a switch while paused draws the balanced forces at once', async () => {
  await renderCanvas({ carrierType: 'electrons' }, { isPaused: true });

  expect(measureForceRatio()).toBeCloseTo(1);
});

test('a switch while paused draws the edge charges at full strength', async () => {
  await renderCanvas({ carrierType: 'electrons' }, { isPaused: true });

  expect(screen.getByTestId('lower-edge-charges').props.strokeOpacity).toBe(1);
});

test('a step after a paused switch shows the start of the build-up', async () => {
  const store = await renderCanvas({ carrierType: 'electrons' }, { isPaused: true });

  await act(() => store.stepForward());

  expect(measureForceRatio()).toBeLessThan(0.1);
});

test.each([
  { voltage: '0.312 V', carrierDensity: 1e23, captionCount: 0 },
  { voltage: '3.12 V', carrierDensity: 1e22, captionCount: 1 },
])('$voltage shows $captionCount overheating captions', async ({ carrierDensity, captionCount }) => {
  await renderCanvas({ carrierDensity });

  expect(screen.queryAllByTestId('overheating-caption')).toHaveLength(captionCount);
});
