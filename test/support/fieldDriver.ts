/** Touches the canvas of a field simulation, and reads its picture. Positions are fractions of the canvas, y down. */
import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { parsePathPoints } from './fieldFixtures';

function getCanvasWidth() {
  return StyleSheet.flatten(screen.getByTestId('canvas').props.style).width;
}

function convertToEvent({ x, y }) {
  return { x: x * getCanvasWidth(), y: y * getCanvasWidth() };
}

/** Puts a finger down, and returns the ways in which the touch can go on, as the native recognizers report them. */
export async function beginTouch(position) {
  const [pan, longPress, tap] = ['field-pan', 'field-long-press', 'field-tap'].map((testID) =>
    createGestureController(testID),
  );
  const start = convertToEvent(position);
  let isDragging = false;
  await act(() => [pan, longPress, tap].forEach((gesture) => gesture.begin(start)));
  return {
    activateTap: () =>
      act(() => {
        tap.activate(start);
        tap.end(start);
      }),
    activateLongPress: () => act(() => longPress.activate(start)),
    moveTo: (target) =>
      act(() => {
        pan[isDragging ? 'update' : 'activate'](convertToEvent(target));
        isDragging = true;
      }),
    release: () =>
      act(() => {
        longPress.cancel();
        pan[isDragging ? 'end' : 'fail']();
      }),
    cancel: () => act(() => [pan, longPress, tap].forEach((gesture) => gesture.cancel())),
  };
}

export async function tapCanvas(position) {
  const touch = await beginTouch(position);
  await touch.release();
  await touch.activateTap();
}

export async function longPressCanvas(position) {
  const touch = await beginTouch(position);
  await touch.activateLongPress();
  await touch.release();
}

export async function dragCanvas(start, ...positions) {
  const touch = await beginTouch(start);
  for (const position of positions) {
    await touch.moveTo(position);
  }
  await touch.release();
}

export function getTransform(testID) {
  return Object.assign({}, ...StyleSheet.flatten(screen.getByTestId(testID).props.style).transform);
}

/** Returns where a source, the probe or the handle is drawn, rounded to a hundredth. */
export function getSpritePosition(testID) {
  const { translateX, translateY } = getTransform(testID);
  const [x, y] = [translateX, translateY].map(
    (offset) => Math.round((100 * offset) / getCanvasWidth()) / 100,
  );
  return { x, y };
}

/** Returns the points of each subpath of a field path, in canvas units. */
export function getSubpaths(testID) {
  return parsePathPoints(screen.getByTestId(testID).props.d);
}
