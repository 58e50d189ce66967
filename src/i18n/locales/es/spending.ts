import type { Translation } from "../../translationTypes";
import type { spending as english } from "../en/spending";

export const spending: Translation<typeof english> = {};
