import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { EMPTY_ELEMENTS } from '../../domain/notes/pageElements';
import { CanvasMessage } from './CanvasMessage';

test('announces the stroke warning to screen readers', () => {
  render(
    <CanvasMessage
      elements={{ ...EMPTY_ELEMENTS, strokeCount: 4500 }}
      tool="pen"
      pageTurn={0}
      hasSelection={false}
    />,
  );
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'This page is almost full: 4,500 of 5,000 strokes.',
  );
});
