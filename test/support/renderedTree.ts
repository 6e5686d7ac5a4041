/** Inspects the host elements that the app has rendered. */
import { isDeepStrictEqual } from 'node:util';
import { screen } from '@testing-library/react-native';
import { advanceFrame } from './appDriver';
import { parsePolylines, parseVertices } from './pathText';

export function getHostElements() {
  return screen.container.queryAll(() => true);
}

export function getPath(testID) {
  return screen.getByTestId(testID).props.d;
}

/** Returns the path text of the element, or of each path inside it. */
export function getPaths(testID) {
  return screen
    .getByTestId(testID)
    .queryAll(({ props }) => props.d !== undefined, { includeSelf: true })
    .map(({ props }) => props.d);
}

export function getVertices(testID) {
  return parseVertices(getPath(testID));
}

export function getSubpathStarts(testID) {
  return parsePolylines(getPath(testID)).map(([start]) => start);
}

/** Returns the first segment of the element's first path, which in an arrow runs from its tail to its tip. */
export function getArrowVector(testID) {
  const [tail, tip] = parseVertices(getPaths(testID)[0]);
  return { x: tip.x - tail.x, y: tip.y - tail.y };
}

/** Returns the sign that the element's last path draws. Only a plus sign has a vertical arm. */
export function getDrawnSign(testID) {
  return getPaths(testID).at(-1).includes('v') ? '+' : '−';
}

function isSvgElement(element) {
  return element.type.startsWith('RNSVG');
}

function getDrawingProps(props) {
  return Object.fromEntries(
    Object.entries(props).filter(([key, value]) => key !== 'children' && typeof value !== 'function'),
  );
}

/** Returns the SVG props that hold NaN, an infinity or undefined as text, which the native renderer would throw on. */
export function findNonFiniteSvgProps() {
  const serializeValue = (key, value) =>
    key === '_owner' ? undefined : typeof value === 'number' ? String(value) : value;
  return getHostElements()
    .filter(isSvgElement)
    .map((element) => JSON.stringify(getDrawingProps(element.props), serializeValue))
    .filter((text) => /NaN|Infinity|undefined/.test(text));
}

/** Returns every string that is shown or spoken, including those on covered screens. */
export function getAllText() {
  return getHostElements()
    .flatMap(({ props, children }) => [
      ...children,
      props.content,
      props['aria-label'],
      props.accessibilityLabel,
      props.accessibilityHint,
      props['aria-valuetext'],
      ...(props.accessibilityActions ?? []).map((action) => action.label),
    ])
    .filter((text) => typeof text === 'string');
}

/** Runs one frame, and returns what it cost. */
export async function measureFrame(app) {
  const previousProps = new Map(getHostElements().map((element) => [element, element.props]));
  const previousCommitCount = app.commitCount;
  await advanceFrame();
  const renderedElements = getHostElements().filter(
    (element) => previousProps.get(element) !== element.props,
  );
  const changedNodes = renderedElements
    .filter(isSvgElement)
    .filter(
      (element) =>
        !isDeepStrictEqual(getDrawingProps(previousProps.get(element) ?? {}), getDrawingProps(element.props)),
    );
  return {
    commitCount: app.commitCount - previousCommitCount,
    changedNodeCount: changedNodes.length,
    pathByteCount: changedNodes.reduce((byteCount, { props }) => byteCount + (props.d?.length ?? 0), 0),
    renderedTestIDs: renderedElements.map(({ props }) => props.testID).filter(Boolean),
  };
}
