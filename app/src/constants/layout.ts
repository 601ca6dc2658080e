export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  badge: 6,
  input: 12,
  button: 14,
  card: 16,
  bubble: 18,
  sheet: 24,
  pill: 999,
} as const;

export const SIZE = { touchTarget: 44, input: 48, button: 52, floatingButton: 56 } as const;

/** The bottom padding that lets a list's last row scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE.floatingButton + 2 * SPACING.lg;

export const SHADOW = {
  card: '0 2px 10px rgba(17, 24, 39, 0.04)',
  raised: '0 6px 24px rgba(0, 0, 0, 0.14)',
  glow: '0 6px 20px rgba(70, 183, 198, 0.35)',
} as const;

/** Below this window height, screens use their denser layout. */
export const SHORT_SCREEN_HEIGHT = 700;

export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.lg,
} as const;
