import { transformFileSync } from '@babel/core';
import { runInNewContext } from 'node:vm';

import { LIVE_ACTIVITY_CONTENT } from '../../../tests/support/liveActivityContent';

const VIEW_NAMES = ['HStack', 'Image', 'Spacer', 'Text', 'VStack', 'ZStack'];
const MODIFIER_NAMES = [
  'activityBackgroundTint',
  'background',
  'font',
  'foregroundStyle',
  'frame',
  'layoutPriority',
  'lineLimit',
  'minimumScaleFactor',
  'multilineTextAlignment',
  'padding',
];

/** Compiles the module as Metro does for iOS with React Compiler on, and returns the exported layout. */
function compileLayout(isDev) {
  const { code } = transformFileSync(`${__dirname}/recordingLayout.ios.tsx`, {
    caller: {
      name: 'metro',
      bundler: 'metro',
      platform: 'ios',
      engine: 'hermes',
      supportsReactCompiler: true,
      isDev,
    },
  });
  const moduleExports = {};
  runInNewContext(code, { exports: moduleExports, require: () => ({}) });
  return moduleExports.renderRecordingLayout;
}

/** Evaluates `layoutSource` as the widget extension does: with nothing of its module in scope. */
function renderLayout(layoutSource, content) {
  const createNode = (type, props) => ({ type, props });
  const widgetGlobals = {
    ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
    ...Object.fromEntries(MODIFIER_NAMES.map((name) => [name, () => name])),
    shapes: { capsule: () => 'capsule', roundedRectangle: () => 'roundedRectangle' },
    _jsx: createNode,
    _jsxs: createNode,
    _jsxDEV: createNode,
    _jsxFileName: 'widget',
  };
  return runInNewContext(`(${layoutSource})`, widgetGlobals)(content);
}

/** Lists each text in order. A timer appears as the Unix time that it counts up from. */
function listTexts(node) {
  if (node === null || node === undefined) return [];
  if (node.type !== 'Text') return [node.props.children].flat().flatMap(listTexts);
  const { children, timerInterval, countsDown } = node.props;
  return [countsDown === false ? timerInterval.lower.getTime() : children];
}

describe.each([
  ['release', false],
  ['development', true],
])('the layout of a %s build', (_buildName, isDev) => {
  const layoutSource = compileLayout(isDev);
  const { timecodeOriginAt } = LIVE_ACTIVITY_CONTENT;

  it('shows the names, state, timecode and last marker on the lock screen', () => {
    const { banner } = renderLayout(layoutSource, LIVE_ACTIVITY_CONTENT);

    expect(listTexts(banner)).toEqual([
      'Pilot · Day 3',
      'REC',
      timecodeOriginAt,
      'KEEP',
      '14:32:02:11',
      '24 markers',
    ]);
  });

  it('shows the timecode in the compact Dynamic Island', () => {
    const { compactTrailing } = renderLayout(layoutSource, LIVE_ACTIVITY_CONTENT);

    expect(listTexts(compactTrailing)).toEqual([timecodeOriginAt]);
  });

  it('shows the camera of a dual session without markers in the expanded Dynamic Island', () => {
    const content = {
      ...LIVE_ACTIVITY_CONTENT,
      cameraLabel: 'B',
      lastMarker: null,
      markerCountLabel: 'None',
    };

    const { expandedBottom } = renderLayout(layoutSource, content);

    expect(listTexts(expandedBottom)).toEqual(['Pilot · Day 3', 'B', timecodeOriginAt, 'None']);
  });
});
