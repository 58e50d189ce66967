import type { Translation } from "../../translationTypes";
import type { documents as english } from "../en/documents";

export const documents: Translation<typeof english> = {};
