export const GUTTER = 20;
export const BUTTON_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 44;

export const radii = { control: 14, card: 16, dialog: 24, sheet: 28, pill: 999 } as const;
