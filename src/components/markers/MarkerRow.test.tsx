import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../i18n';
import { MarkerRow } from './MarkerRow';

const TEN_HOURS_FRAMES = 900_000;

function renderRow({
  type = 'OK',
  note = '',
  cameraLabels = ['A'],
  endFrames = null,
  hasCameraLabels = false,
}) {
  const positions = cameraLabels.map((cameraLabel, index) => ({
    cameraLabel,
    startFrames: TEN_HOURS_FRAMES + index * 25,
    endFrames,
  }));
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <MarkerRow
        marker={{ type, note, positions }}
        frameRate="25"
        hasCameraLabels={hasCameraLabels}
        onPress={jest.fn()}
      />
    </I18nextProvider>,
  );
}

it.each([
  ['KEEP, 10:00:00:00, Her pause', { type: 'KEEP', note: 'Her pause' }],
  ['RANGE, 10:00:00:00 · Open', { type: 'RANGE' }],
  ['RANGE, 10:00:00:00 · 0:42', { type: 'RANGE', endFrames: TEN_HOURS_FRAMES + 42 * 25 }],
  ['OK, 10:00:00:00, Camera B', { cameraLabels: ['B'], hasCameraLabels: true }],
  ['OK, 10:00:00:00, Cameras A and B', { cameraLabels: ['A', 'B'], hasCameraLabels: true }],
])('is labelled "%s"', async (expectedLabel, options) => {
  renderRow(options);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});
