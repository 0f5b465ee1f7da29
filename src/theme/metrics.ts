export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = {
  badge: 8,
  image: 12,
  input: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = { touchTarget: 48, button: 52 } as const;

/** The `boxShadow` of the search field, the floating button and toasts. */
export const floatingShadow = '0 6px 16px rgba(15, 23, 42, 0.16)';

/** The duration of every transition, in milliseconds. */
export const transitionDuration = 200;
