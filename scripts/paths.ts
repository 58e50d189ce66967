import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
export const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist", "preview");
export const CAPTURE_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist", "screenshots");
export const BENCH_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist", "bench");
