import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../i18n';
import { MarkerStrip } from './MarkerStrip';

const MARKERS = [
  { type: 'OK', monotonicMs: 1000, endMonotonicMs: null },
  { type: 'NG', monotonicMs: 9000, endMonotonicMs: null },
];

it.each([
  [-20, 1000],
  [150, 5000],
  [320, 9000],
])('seeks from x = %d of 300 to %d ms', (locationX, expectedMs) => {
  const handleSeek = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <MarkerStrip markers={MARKERS} onSeek={handleSeek} />
    </I18nextProvider>,
  );
  const strip = screen.getByLabelText('Timeline of the markers');
  fireEvent(strip, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(strip, 'responderMove', { nativeEvent: { locationX } });

  expect(handleSeek).toHaveBeenCalledWith(expectedMs);
});
