import { useWindowDimensions } from 'react-native';
import { WIDE_WINDOW_MIN_WIDTH } from '../constants/layout';
import { useRuntime } from './useRuntime';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH;
}

export function useIsTablet(): boolean {
  // Subscribes to size changes, because unfolding a foldable changes its device class.
  useWindowDimensions();
  return useRuntime().services.getDeviceClass() === 'tablet';
}
