export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, gutter: 20, lg: 24, xl: 32 } as const;

export type SpacingToken = keyof typeof spacing;

export const radii = { field: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, tabBar: 64 } as const;
