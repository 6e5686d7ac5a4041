import { createNumberedNames, createPresetFile } from '../../test/support/createPresetFile';
import {
  CIRCUIT_STATE,
  getPresetNames,
  launchStores,
  saveCircuitPreset,
} from '../../test/support/storageFixtures';

async function launchWithPresets(names) {
  const files = new Map([['presets.json', createPresetFile('circuit', CIRCUIT_STATE, names)]]);
  return (await launchStores({ files })).stores;
}

test.each([
  ['', 'emptyName'],
  [' \u3000\t', 'emptyName'],
  ['\u200B', 'emptyName'],
  ['x'.repeat(41), 'nameTooLong'],
  ['Demo A', 'duplicateName'],
  [' demo a ', 'duplicateName'],
  ['Ｄｅｍｏ　Ａ', 'duplicateName'],
  ['STRASSE', 'duplicateName'],
  ['ｶﾞｲﾄﾞ', 'duplicateName'],
])('the name %j is rejected as %s', async (name, expectedError) => {
  const stores = await launchWithPresets(['Demo A', 'Straße', 'ガイド']);

  expect(await saveCircuitPreset(stores, name)).toBe(expectedError);
});

test.each(['🧲'.repeat(40), '../settings.json', '__proto__', '"}],<b>'])(
  'the name %s is stored as text',
  async (name) => {
    const { stores, files } = await launchStores();

    await saveCircuitPreset(stores, ` ${name} `);

    expect(getPresetNames((await launchStores({ files })).stores)).toEqual([name]);
  },
);

test('another type may use the same name', async () => {
  const stores = await launchWithPresets(['Demo A']);

  expect(await stores.presets.savePreset('wave', 'Demo A', CIRCUIT_STATE)).toBeUndefined();
});

test('of two overlapping saves with one name, the second is rejected', async () => {
  const stores = await launchWithPresets([]);

  expect(await Promise.all([saveCircuitPreset(stores, 'A'), saveCircuitPreset(stores, 'a')])).toEqual([
    undefined,
    'duplicateName',
  ]);
});

test('the 201st preset of a type is rejected', async () => {
  const stores = await launchWithPresets(createNumberedNames(200));

  expect(await saveCircuitPreset(stores, 'new')).toBe('limitReached');
});

test('a preset can be renamed to its own name', async () => {
  const stores = await launchWithPresets(['Demo A']);

  await stores.presets.renamePreset(stores.presets.presets[0], 'DEMO A');

  expect(getPresetNames(stores)).toEqual(['DEMO A']);
});

test('a preset cannot be renamed to the name of another', async () => {
  const stores = await launchWithPresets(['A', 'B']);

  expect(await stores.presets.renamePreset(stores.presets.presets[0], 'b')).toBe('duplicateName');
});
