import type { Translation } from "../../translationTypes";
import type { receipts as english } from "../en/receipts";

export const receipts: Translation<typeof english> = {};
