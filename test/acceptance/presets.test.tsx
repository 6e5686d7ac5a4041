import { screen } from '@testing-library/react-native';
import { circuit } from '../../src/simulations/circuit';
import {
  getParameterText,
  launchApp,
  launchSimulation,
  press,
  savePreset,
  submitPresetName,
} from '../support/appDriver';
import { createNumberedNames, createPresetFile } from '../support/createPresetFile';
import { createTestServices } from '../support/createTestServices';
import { CIRCUIT_STATE } from '../support/storageFixtures';

const catalog = [circuit];

function createFiles(names) {
  return new Map([['presets.json', createPresetFile('circuit', CIRCUIT_STATE, names)]]);
}

function launchWithPresets(names) {
  return launchSimulation('circuit', { catalog, files: createFiles(names) });
}

test('a saved preset is listed with its date', async () => {
  await launchWithPresets([]);

  await savePreset('Demo A');

  expect(screen.getByLabelText(/^Demo A, Jan (9|10), 2027$/)).toBeOnTheScreen();
});

test.each([
  ['', 'Type a name.'],
  ['demo a', 'A setup with this name already exists.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
])('the name %j gets an inline error and stays in the field', async (name, expectedError) => {
  await launchWithPresets(['Demo A']);

  await savePreset(name);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByTestId('preset-name-input')).toHaveDisplayValue(name);
});

test('a failed write shows an error and leaves the list as it was', async () => {
  const { services } = await launchWithPresets([]);
  services.fileSystem.shouldFail = (operation) => operation === 'writeFile';

  await savePreset('Demo A');

  expect(screen.getByText(/^The change could not be saved/)).toBeOnTheScreen();
  await press('dialog-cancel');
  expect(screen.getByText('No saved setups yet')).toBeOnTheScreen();
});

test('a preset can be renamed', async () => {
  await launchWithPresets(['Demo A']);
  await press('open-presets');

  await press('rename-preset');
  await submitPresetName('Class 2-B');

  expect(screen.getByText('Class 2-B')).toBeOnTheScreen();
});

test('cancelling a deletion keeps the preset', async () => {
  await launchWithPresets(['Demo A']);
  await press('open-presets');

  await press('delete-preset');
  await press('dialog-cancel');

  expect(screen.getByText('Demo A')).toBeOnTheScreen();
});

test('at 200 presets, saving explains the limit before asking for a name', async () => {
  await launchWithPresets(createNumberedNames(200));
  await press('open-presets');

  await press('save-preset');

  expect(screen.getByText(/already has 200 saved setups/)).toBeOnTheScreen();
});

test('an example loads and closes the modal', async () => {
  await launchWithPresets([]);
  await press('open-presets');

  await press('load-example-flashlight');

  expect(getParameterText('resistance')).toBe('3.6 Ω');
});

test.each(['presets.json', 'settings.json', 'last-state.json'])(
  'a corrupt %s shows the toast on Home',
  async (fileName) => {
    await launchApp({ catalog, files: new Map([[fileName, '{"schemaVer']]) });

    expect(screen.getByText('Saved setups could not be read')).toBeOnTheScreen();
  },
);

test('after a read error, trying again shows the presets', async () => {
  const services = createTestServices({ files: createFiles(['Demo A']) });
  services.fileSystem.shouldFail = (operation) => operation === 'readFile';
  await launchSimulation('circuit', { catalog, services });
  await press('open-presets');
  services.fileSystem.shouldFail = () => false;

  await press('retry-presets');

  expect(screen.getByText('Demo A')).toBeOnTheScreen();
});

test('resetting all presets in Settings asks first, then deletes them', async () => {
  await launchApp({ catalog, files: createFiles(['A', 'B']) });
  await press('open-settings');
  await press('reset-presets');
  expect(screen.getByText(/^All 2 saved setups/)).toBeOnTheScreen();

  await press('dialog-confirm');

  expect(screen.getByText('There are no saved setups to delete')).toBeOnTheScreen();
});
