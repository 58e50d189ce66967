export const recentlyDeleted = {} as const;
