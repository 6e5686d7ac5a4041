import type { PreviewPage } from '../../../test/browser/PreviewPage';
import { createNumberedNames, createPresetFile } from '../../../test/support/createPresetFile';
import { createSimulationScene, type Scene } from '../scene';

const CIRCUIT_STATE = {
  parameters: { voltage: 9, resistance: 47 },
  model: { transferredCharge: 0 },
  elapsedSeconds: 0,
};
const FEW_NAMES = ['Class 2-B', '3年1組 オームの法則', 'Demo A'];

function withPresets(scene: Scene, names: readonly string[], query?: string): Scene {
  return {
    ...scene,
    pageOptions: { query, files: { 'presets.json': createPresetFile('circuit', CIRCUIT_STATE, names) } },
  };
}

function atAllSizes(scene: Scene): Scene {
  return { ...scene, isCapturedAtAllSizes: true };
}

async function pressAll(app: PreviewPage, testIds: readonly string[]): Promise<void> {
  for (const testId of testIds) {
    await app.press(testId);
  }
}

function createPressScene(name: string, ...testIds: string[]): Scene {
  return { name, prepare: (app) => pressAll(app, testIds) };
}

function createPresetsScene(name: string, ...testIds: string[]): Scene {
  return createPressScene(`presets-${name}`, 'card-circuit', 'open-presets', ...testIds);
}

function createSaveScene(name: string, presetName: string): Scene {
  return {
    name: `presets-${name}`,
    async prepare(app) {
      await pressAll(app, ['card-circuit', 'open-presets']);
      await app.savePreset(presetName);
    },
  };
}

function createQuestionScene(name: string, ...testIds: string[]): Scene {
  return {
    name: `question-${name}`,
    async prepare(app) {
      await pressAll(app, ['card-circuit', 'open-explanation', ...testIds]);
      await app.getElement('question').evaluate((element) => element.scrollIntoView());
    },
  };
}

export const SCENES: Scene[] = [
  atAllSizes(createPressScene('home')),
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

  atAllSizes(createPressScene('sheet', 'card-circuit', 'open-explanation')),
  createQuestionScene('unanswered'),
  createQuestionScene('right', 'answer-quadruples'),
  createQuestionScene('wrong', 'answer-doubles'),

  createPresetsScene('empty'),
  atAllSizes(withPresets(createPresetsScene('few'), FEW_NAMES)),
  withPresets(createPresetsScene('limit', 'save-preset'), createNumberedNames(200)),
  withPresets(createPresetsScene('long-name'), ['W'.repeat(40), '電'.repeat(40)]),
  createPresetsScene('save', 'save-preset'),
  createSaveScene('empty-name', ' '),
  withPresets(createSaveScene('duplicate-name', 'demo a'), FEW_NAMES),
  createSaveScene('name-too-long', 'A very long name for a lesson about Ohm’s law'),
  withPresets(createSaveScene('failed-write', 'Demo B'), FEW_NAMES, 'disk=full'),
  withPresets(createPresetsScene('rename', 'rename-preset'), FEW_NAMES),
  withPresets(createPresetsScene('delete', 'delete-preset'), FEW_NAMES),
  withPresets(
    createPressScene('presentation-preset', 'card-circuit', 'enter-presentation', 'next-preset'),
    FEW_NAMES,
  ),

  atAllSizes(createPressScene('settings', 'open-settings')),
  withPresets(createPressScene('settings-light', 'open-settings', 'theme-light'), FEW_NAMES),
  withPresets(createPressScene('settings-dark', 'open-settings', 'theme-dark'), FEW_NAMES),
  withPresets(createPressScene('settings-reset', 'open-settings', 'reset-presets'), FEW_NAMES),
  atAllSizes(createPressScene('licenses', 'open-settings', 'open-licenses')),
  createPressScene('license', 'open-settings', 'open-licenses', 'license-@formatjs/intl-pluralrules'),

  {
    ...createSimulationScene('circuit', 'recovery', (app) => app.getElement('recover').waitFor()),
    pageOptions: { query: 'rendering=faulty' },
  },
];
