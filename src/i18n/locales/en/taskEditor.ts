export const taskEditor = {} as const;
