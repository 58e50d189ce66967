export const spending = {} as const;
