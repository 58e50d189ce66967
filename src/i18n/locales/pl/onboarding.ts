import type { Translation } from "../../translationTypes";
import type { onboarding as english } from "../en/onboarding";

export const onboarding: Translation<typeof english> = {};
