/** Operates the whole `App` as a user does. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../src/app/App';
import { createTestServices } from './createTestServices';

let currentApp;

/** Lets pending file operations finish, without advancing the frame clock. */
export async function runTimers(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Takes the options of `createTestServices`, and optionally `catalog` or ready-made `services`. */
export async function launchApp({ catalog = undefined, services = undefined, ...serviceOptions } = {}) {
  jest.useFakeTimers();
  const app = { services: services ?? createTestServices(serviceOptions), commitCount: 0 };
  currentApp = app;
  await render(
    <Profiler id="app" onRender={() => app.commitCount++}>
      <App services={app.services} catalog={catalog} />
    </Profiler>,
  );
  await runTimers();
  return app;
}

/** Terminates the app without letting it save, and launches it again on the same files. */
export async function restartApp(options = {}) {
  const { fileSystem, files } = currentApp.services;
  fileSystem.remainingStepCount = 0;
  await screen.unmount();
  return launchApp({ files, ...options });
}

/** Runs the display frames of `seconds` of real time, and then renders once. */
export async function advanceTime(seconds, framesPerSecond = 60) {
  await act(() => {
    for (let index = 0; index < Math.round(seconds * framesPerSecond); index++) {
      currentApp.services.frameScheduler.runFrame(1000 / framesPerSecond);
    }
  });
}

export function advanceFrame() {
  return advanceTime(1 / 60);
}

export async function setAppActive(isActive) {
  await act(() => currentApp.services.appActivity.setValue(isActive));
  await runTimers();
}

export async function press(testID) {
  await fireEvent.press(screen.getByTestId(testID));
  await runTimers();
}

/** Opens a simulation from Home, and runs the frame that starts its clock. */
export async function openSimulation(type) {
  await press(`card-${type}`);
  await advanceFrame();
}

export async function launchSimulation(type, options = {}) {
  const app = await launchApp(options);
  await openSimulation(type);
  return app;
}

export async function typeParameter(name, text) {
  await press(`parameter-${name}`);
  await fireEvent.changeText(screen.getByTestId('parameter-input'), text);
  await fireEvent(screen.getByTestId('parameter-input'), 'submitEditing');
}

export async function typeParameters(textByName) {
  for (const [name, text] of Object.entries(textByName)) {
    await typeParameter(name, text);
  }
}

export async function performAccessibilityAction(testID, actionName) {
  await fireEvent(screen.getByTestId(testID), 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function performCanvasActions(actionNames) {
  for (const actionName of actionNames) {
    await performAccessibilityAction('canvas', actionName);
  }
}

export function getLabel(testID) {
  const { props } = screen.getByTestId(testID);
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns the value and unit of a readout tile, as displayed. */
export function getReadout(name) {
  return getLabel(`readout-${name}`).split(/: |：/).at(-1);
}

/** Returns the value and unit of a slider, as displayed. */
export function getParameterText(name) {
  return getLabel(`parameter-${name}`).split(/: |：/).at(-1);
}

/** Types a name into the open name dialog and confirms it. */
export async function submitPresetName(name) {
  await fireEvent.changeText(screen.getByTestId('preset-name-input'), name);
  await press('dialog-confirm');
}

/** Saves the open simulation as a preset, and leaves the Presets modal open. */
export async function savePreset(name) {
  await press('open-presets');
  await press('save-preset');
  await submitPresetName(name);
}
