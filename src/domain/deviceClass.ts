const TABLET_MIN_SHORTER_SIDE = 600;

export type DeviceClass = 'phone' | 'tablet';

/** `screen` is the physical screen in dp, not the window: split view does not change the class. */
export function classifyDevice(screen: { width: number; height: number }): DeviceClass {
  return Math.min(screen.width, screen.height) >= TABLET_MIN_SHORTER_SIDE ? 'tablet' : 'phone';
}
