import type { Translation } from "../../translationTypes";
import type { photos as english } from "../en/photos";

export const photos: Translation<typeof english> = {};
