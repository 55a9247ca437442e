export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 20, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** The widest that a single-column screen gets, including its padding. */
export const READABLE_WIDTH = 640;
