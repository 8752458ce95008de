export const passenger = {} as const;
