import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

it('hides the counter while the text is far from the limit', () => {
  render(<TextField label="Name" value="Pilot" characterLimit={80} />);

  expect(screen.queryByText('5/80')).toBeNull();
});

it('counts a character outside the Basic Multilingual Plane once', () => {
  render(<TextField label="Name" value="🎬🎬🎬" characterLimit={4} />);

  expect(screen.getByText('3/4')).toBeOnTheScreen();
});

it('announces its error to screen readers', () => {
  render(<TextField label="Name" value="" errorMessage="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});
