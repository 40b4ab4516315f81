// All lengths are in dp.
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 15, card: 20, questionCard: 24, round: 999 } as const;

export const GUTTER = SPACING.lg;
export const TOUCH_TARGET = 44;
export const WIDE_WINDOW_MIN_WIDTH = 900;
export const SHORT_WINDOW_MAX_HEIGHT = 480;
export const SIDEBAR_WIDTH = 220;
export const RAIL_WIDTH = 72;
export const LIST_PANE_WIDTH = 340;
export const READING_MAX_WIDTH = 720;
export const GRID_MAX_WIDTH = 1200;

export const TRANSITION_DURATION_MS = 250;
export const RAISED_SHADOW = '0 4px 10px rgba(45, 34, 112, 0.25)';

/** The rows that a list renders at first when its header fills most of the screen. */
export const ROWS_BELOW_HEADER_COUNT = 4;
