import { fireEvent, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { circuit } from '../../src/simulations/circuit';
import {
  getParameterText,
  launchApp,
  launchSimulation,
  openSimulation,
  press,
  restartApp,
  savePreset,
  setAppActive,
  submitPresetName,
  typeParameter,
} from '../support/appDriver';
import { findEnglishText } from '../support/findEnglishText';
import { getAllText, getHostElements } from '../support/renderedTree';

const DARK_TEXT_COLOR = '#E9EDF8';
const LIGHT_TEXT_COLOR = '#151B2E';
const catalog = [circuit];

afterEach(() => useColorScheme.mockReturnValue('light'));

test('acceptance 1: a fresh offline install shows ten cards, with no sign-in and no ad slot', async () => {
  await launchApp({ isOnline: false });

  expect(screen.getAllByTestId(/^card-/)).toHaveLength(10);
  expect(screen.queryByText(/sign|log ?in/i)).toBeNull();
  expect(screen.queryByTestId('banner-ad')).toBeNull();
});

test('the banner is labeled as an ad', async () => {
  await launchApp({ catalog });

  expect(screen.getByText('Ad')).toBeOnTheScreen();
});

describe('acceptance 10', () => {
  const TYPED_VALUES = {
    fluxDensity: '0.477',
    turnCount: '120',
    angularFrequency: '41.9',
    loadResistance: '6.92',
  };

  async function saveGeneratorAndRestart() {
    await launchSimulation('generator');
    for (const [name, text] of Object.entries(TYPED_VALUES)) {
      await typeParameter(name, text);
    }
    await savePreset('Demo A');
    await restartApp();
    await openSimulation('generator');
    await press('open-presets');
  }

  test('a preset restores identical parameters after a restart', async () => {
    await saveGeneratorAndRestart();

    await fireEvent.press(screen.getByText('Demo A'));

    expect(Object.keys(TYPED_VALUES).map(getParameterText)).toEqual([
      '0.477 T',
      '120',
      '41.9 rad/s',
      '6.92 Ω',
    ]);
  });

  test('deleting the preset shows the empty message', async () => {
    await saveGeneratorAndRestart();

    await press('delete-preset');
    await press('dialog-confirm');

    expect(screen.getByText('No saved setups yet')).toBeOnTheScreen();
  });
});

describe('the theme', () => {
  test('acceptance 11: Dark persists after a restart', async () => {
    await launchApp({ catalog });
    await press('open-settings');
    await press('theme-dark');

    await restartApp({ catalog });

    expect(screen.getByText('Electromagnetism Lab')).toHaveStyle({ color: DARK_TEXT_COLOR });
  });

  test.each([
    ['dark', DARK_TEXT_COLOR, 'light'],
    ['light', LIGHT_TEXT_COLOR, 'dark'],
  ])(
    'System follows a %s device, with a matching status bar',
    async (scheme, expectedColor, expectedStatusBarStyle) => {
      useColorScheme.mockReturnValue(scheme);

      await launchApp({ catalog });

      expect(screen.getByText('Electromagnetism Lab')).toHaveStyle({ color: expectedColor });
      expect(getHostElements().find(({ type }) => type === 'RNSScreen').props.statusBarStyle).toBe(
        expectedStatusBarStyle,
      );
    },
  );
});

describe('the language', () => {
  /** Visits every shared screen, dialog and toast, and calls `inspect` on each. */
  async function visitSharedScreens(inspect) {
    const steps = [
      () => openSimulation('circuit'),
      () => typeParameter('voltage', '1,000'),
      () => press('dialog-cancel'),
      () => typeParameter('voltage', '99'),
      () => press('open-explanation'),
      () => press('close-sheet'),
      () => savePreset(''),
      () => submitPresetName('実験'),
      () => press('delete-preset'),
      () => press('dialog-cancel'),
      () => press('close-sheet'),
      () => press('enter-presentation'),
      () => press('exit-presentation'),
      () => press('go-back'),
      () => press('open-settings'),
      () => press('reset-presets'),
      () => press('dialog-confirm'),
    ];
    inspect();
    for (const step of steps) {
      await step();
      inspect();
    }
  }

  test('acceptance 9: a Japanese device shows no English', async () => {
    await launchApp({ languageTag: 'ja-JP', files: new Map([['presets.json', '{']]) });
    const texts = [];

    await visitSharedScreens(() => texts.push(...getAllText()));

    expect(findEnglishText(texts)).toEqual([]);
  });

  test('every control has a role and a name', async () => {
    await launchApp({ catalog });
    const isControl = ({ props }) => props.accessible && (props.onClick || props.accessibilityActions);
    const hasText = (element) =>
      element.children.some((child) => typeof child === 'string' || hasText(child));
    const isDescribed = (element) =>
      (element.props.role ?? element.props.accessibilityRole) &&
      (element.props['aria-label'] || element.props.accessibilityLabel || hasText(element));

    await visitSharedScreens(() => {
      const undescribedControls = getHostElements().filter(
        (element) => isControl(element) && !isDescribed(element),
      );
      expect(undescribedControls.map(({ props }) => props.testID)).toEqual([]);
    });
  });

  test('a French device gets English', async () => {
    await launchApp({ catalog, languageTag: 'fr-FR' });

    expect(screen.getByText('Circuit')).toBeOnTheScreen();
  });

  test('a change of the device language applies on returning to the app', async () => {
    const { services } = await launchApp({ catalog });
    await setAppActive(false);
    services.getLanguageTag.mockReturnValue('ja-JP');

    await setAppActive(true);

    expect(screen.getByText('電気回路')).toBeOnTheScreen();
  });
});

test('About opens the text of a license', async () => {
  await launchApp({ catalog });
  await press('open-settings');
  await press('open-licenses');

  await press('license-@mathjax/mathjax-tex-font');

  expect(screen.getByTestId('license-text')).toHaveTextContent(/^Apache License/);
});
