import { createNumberedNames, createPresetFile } from '../../../test/support/createPresetFile';
import { createSimulationScene, pressInOrder, type Scene } from '../scene';

const CIRCUIT_STATE = {
  parameters: { voltage: 9, resistance: 47 },
  model: { transferredCharge: 0 },
  elapsedSeconds: 0,
};
const FEW_NAMES = ['Class 2-B', '3年1組 オームの法則', 'Demo A'];

function addPresets(scene: Scene, names: readonly string[], query?: string): Scene {
  return {
    ...scene,
    pageOptions: { query, files: { 'presets.json': createPresetFile('circuit', CIRCUIT_STATE, names) } },
  };
}

function enableAllSizes(scene: Scene): Scene {
  return { ...scene, isCapturedAtAllSizes: true };
}

function createPressScene(name: string, ...testIds: string[]): Scene {
  return { name, prepare: (app) => pressInOrder(app, testIds) };
}

function createPresetsScene(name: string, ...testIds: string[]): Scene {
  return createPressScene(`presets-${name}`, 'card-circuit', 'open-presets', ...testIds);
}

function createSaveScene(name: string, presetName: string): Scene {
  return {
    name: `presets-${name}`,
    async prepare(app) {
      await pressInOrder(app, ['card-circuit', 'open-presets']);
      await app.savePreset(presetName);
    },
  };
}

function createQuestionScene(name: string, ...testIds: string[]): Scene {
  return {
    name: `question-${name}`,
    async prepare(app) {
      await pressInOrder(app, ['card-circuit', 'open-explanation', ...testIds]);
      await app.getElement('question').evaluate((element) => element.scrollIntoView());
    },
  };
}

export const SCENES: Scene[] = [
  enableAllSizes(createPressScene('home')),
  { ...createPressScene('home-house-banner'), pageOptions: { query: 'ads=http' } },
  {
    name: 'home-collapsed',
    prepare: (app) =>
      app.page
        .getByTestId(/^card-/)
        .last()
        .scrollIntoViewIfNeeded(),
    pageOptions: { query: 'ads=offline' },
  },
  { ...createPressScene('home-storage-toast'), pageOptions: { files: { 'presets.json': '{' } } },

  createPressScene('value-open', 'card-circuit', 'parameter-resistance'),
  createPressScene('value-exponent', 'card-hall', 'parameter-carrierDensity'),
  createSimulationScene('circuit', 'value-invalid', (app) => app.typeParameter('resistance', '1,000')),
  createSimulationScene('circuit', 'value-clamped', (app) => app.typeParameter('voltage', '30')),

  enableAllSizes(createPressScene('sheet', 'card-circuit', 'open-explanation')),
  createQuestionScene('unanswered'),
  createQuestionScene('right', 'answer-quadruples'),
  createQuestionScene('wrong', 'answer-doubles'),

  createPresetsScene('empty'),
  enableAllSizes(addPresets(createPresetsScene('few'), FEW_NAMES)),
  addPresets(createPresetsScene('limit', 'save-preset'), createNumberedNames(200)),
  addPresets(createPresetsScene('long-name'), ['W'.repeat(40), '電'.repeat(40)]),
  createPresetsScene('save', 'save-preset'),
  createSaveScene('empty-name', ' '),
  addPresets(createSaveScene('duplicate-name', 'demo a'), FEW_NAMES),
  createSaveScene('name-too-long', 'A very long name for a lesson about Ohm’s law'),
  addPresets(createSaveScene('failed-write', 'Demo B'), FEW_NAMES, 'disk=full'),
  addPresets(createPresetsScene('rename', 'rename-preset'), FEW_NAMES),
  addPresets(createPresetsScene('delete', 'delete-preset'), FEW_NAMES),
  addPresets(
    createPressScene('presentation-preset', 'card-circuit', 'enter-presentation', 'next-preset'),
    FEW_NAMES,
  ),

  enableAllSizes(createPressScene('settings', 'open-settings')),
  addPresets(createPressScene('settings-light', 'open-settings', 'theme-light'), FEW_NAMES),
  addPresets(createPressScene('settings-dark', 'open-settings', 'theme-dark'), FEW_NAMES),
  addPresets(createPressScene('settings-reset', 'open-settings', 'reset-presets'), FEW_NAMES),
  enableAllSizes(createPressScene('licenses', 'open-settings', 'open-licenses')),
  createPressScene('license', 'open-settings', 'open-licenses', 'license-@formatjs/intl-pluralrules'),

  {
    ...createSimulationScene('circuit', 'recovery', (app) => app.getElement('recover').waitFor()),
    pageOptions: { query: 'rendering=faulty' },
  },
];
