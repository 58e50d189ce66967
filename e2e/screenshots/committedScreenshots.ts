/** Each file in `screenshots/`, with the captures that it shows side by side as `<module>/<scene>.<variant>`. */
export const COMMITTED_SCREENSHOTS: Record<string, string[]> = {};
