import {
  createArrangementSchema,
  createSourceId,
  findSourceNearestProbe,
  findVacantPosition,
  moveSource,
  PLACED_SOURCE_SCHEMA,
} from './arrangement';

const SCHEMA = createArrangementSchema(PLACED_SOURCE_SCHEMA, 2);
const createSource = (id, x = 0.5) => ({ id, x, y: 0.5 });
const createArrangement = (...sources) => ({ sources, probePosition: { x: 0.5, y: 0.5 } });

test('a new ID differs from those in use after a removal', () => {
  expect(createSourceId([createSource('1'), createSource('3')])).toBe('2');
});

test('twenty sources added without a touch get twenty different positions', () => {
  const sources = [];
  while (sources.length < 20) {
    sources.push(findVacantPosition(sources));
  }

  expect(new Set(sources.map(({ x, y }) => `${x} ${y}`)).size).toBe(20);
});

test('a source that is moved past the edge stays on the canvas', () => {
  const { sources } = moveSource(createArrangement(createSource('1')), '1', { x: 3, y: -2 });

  expect(sources).toEqual([{ id: '1', x: 0.96, y: 0.04 }]);
});

test('the schema accepts a full canvas', () => {
  expect(SCHEMA.safeParse(createArrangement(createSource('1', 0), createSource('2', 1))).success).toBe(true);
});

test.each([
  ['too many sources', ['1', '2', '3'].map((id) => createSource(id))],
  ['a repeated ID', ['1', '1'].map((id) => createSource(id))],
  ['a source outside the canvas', [createSource('1', 1.5)]],
])('the schema rejects %s', (_, sources) => {
  expect(SCHEMA.safeParse(createArrangement(...sources)).success).toBe(false);
});

test.each([
  { probeX: 0.3, expectedId: '1' },
  { probeX: 0.7, expectedId: '2' },
  { probeX: 0.201, expectedId: undefined },
])('the nearest source that is measurable from x = $probeX is $expectedId', ({ probeX, expectedId }) => {
  const sources = [
    { id: '1', x: 0.2, y: 0.5 },
    { id: '2', x: 0.8, y: 0.5 },
  ];

  expect(findSourceNearestProbe({ sources, probePosition: { x: probeX, y: 0.5 } })?.id).toBe(expectedId);
});
