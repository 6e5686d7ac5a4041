/** The files in test/fixtures/version-1 are released data. Never edit them: every later version must open them. */
import { readFileSync } from 'node:fs';
import { launchStores } from '../../test/support/storageFixtures';

function readFixture(fileName) {
  return readFileSync(`test/fixtures/version-1/${fileName}`, 'utf8');
}

async function launchWithFixture(fileName) {
  return (await launchStores({ files: new Map([[fileName, readFixture(fileName)]]) })).stores;
}

test('version 1 settings open whole', async () => {
  const { settings } = await launchWithFixture('settings.json');

  expect(settings.values).toMatchObject({ theme: 'dark', explanationLevel: 'university' });
});

test('version 1 presets of all ten types open whole', async () => {
  const { presets } = await launchWithFixture('presets.json');

  expect(presets.presets).toMatchObject(JSON.parse(readFixture('presets.json')).presets);
});

test('version 1 last states of all ten types open whole', async () => {
  const { lastStates } = await launchWithFixture('last-state.json');

  expect(lastStates.values).toMatchObject(JSON.parse(readFixture('last-state.json')).states);
});

test('an invalid last state does not discard those of other types', async () => {
  const file = JSON.parse(readFixture('last-state.json'));
  file.states.efield.model = null;

  const { stores } = await launchStores({ files: new Map([['last-state.json', JSON.stringify(file)]]) });

  expect(Object.keys(stores.lastStates.values)).toHaveLength(9);
});
