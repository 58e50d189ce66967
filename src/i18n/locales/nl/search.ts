import type { Translation } from "../../translationTypes";
import type { search as english } from "../en/search";

export const search: Translation<typeof english> = {};
