import { useWindowDimensions } from 'react-native';
import { SHORT_WINDOW_MAX_HEIGHT, WIDE_WINDOW_MIN_WIDTH } from '../constants/layout';
import { useRuntime } from './useRuntime';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH;
}

/** True for a phone in landscape. */
export function useIsShort(): boolean {
  return useWindowDimensions().height <= SHORT_WINDOW_MAX_HEIGHT;
}

export function useIsTablet(): boolean {
  // Subscribes to size changes, because unfolding a foldable changes its device class.
  useWindowDimensions();
  return useRuntime().services.getDeviceClass() === 'tablet';
}
