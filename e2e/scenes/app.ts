import type { Scene } from "../support/scene";

export const scenes: Scene[] = [{ name: "start", modes: ["everyday", "simple"] }];
