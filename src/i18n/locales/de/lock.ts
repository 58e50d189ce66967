import type { Translation } from "../../translationTypes";
import type { lock as english } from "../en/lock";

export const lock: Translation<typeof english> = {};
