import type { Translation } from "../../translationTypes";
import type { settings as english } from "../en/settings";

export const settings: Translation<typeof english> = {};
