export const shopping = {} as const;
