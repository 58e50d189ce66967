import type { Translation } from "../../translationTypes";
import type { money as english } from "../en/money";

export const money: Translation<typeof english> = {};
