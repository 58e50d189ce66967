import type { Translation } from "../../translationTypes";
import type { reminders as english } from "../en/reminders";

export const reminders: Translation<typeof english> = {};
