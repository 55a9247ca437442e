import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useLayout } from './useLayout';

it.each([
  [320, 568, ['isCompact', 'isShort']],
  [320, 1180, ['isCompact', 'isShort']],
  [375, 667, ['isShort']],
  [390, 844, []],
  [568, 320, ['isLandscape', 'isShort']],
  [844, 390, ['isLandscape', 'isShort']],
  [820, 1180, ['isWide']],
  [1180, 820, ['isWide']],
])('classifies a window of %d x %d as %j', (width, height, expectedFlags) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

  const layout = renderHook(useLayout).result.current;

  expect(Object.keys(layout).filter((key) => layout[key] === true)).toEqual(expectedFlags);
});
