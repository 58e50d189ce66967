import { useRef, useState } from "react";
import type { TextInput } from "react-native";

import { dismissErrorNotice } from "../store/core/noticeState";
import { useAppDispatch } from "./storeHooks";

/** Messages in the user's words, in the order of the fields on screen. An undefined message is no error. */
export type FieldErrors<Draft> = { [Field in keyof Draft]?: string };

export type ParseResult<Draft, Value> = { value: Value } | { errors: FieldErrors<Draft> };

type TextFieldName<Draft> = {
  [Field in keyof Draft]: Draft[Field] extends string ? Field : never;
}[keyof Draft];

export interface FormOptions<Draft, Value> {
  createDraft: () => Draft;
  /** An interrupted draft to continue with. `isDirty` still compares with `createDraft`. */
  resumedDraft?: Draft;
  parseDraft: (draft: Draft) => ParseResult<Draft, Value>;
  /** Resolves to whether the value was stored. */
  save: (value: Value) => Promise<boolean>;
}

interface TextFieldBinding {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  ref: (input: TextInput | null) => void;
}

export interface Form<Draft> {
  draft: Draft;
  /** Empty until the first attempt to save; from then on it follows the draft. */
  errors: FieldErrors<Draft>;
  isDirty: boolean;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Spread the result on a `TextField`. */
  bindTextField: (field: TextFieldName<Draft>) => TextFieldBinding;
  focusField: (field: keyof Draft) => void;
  /** Resolves to whether the draft was valid and stored. A call during or after a successful one does nothing. */
  submit: () => Promise<boolean>;
}

export function hasErrors<Draft>(errors: FieldErrors<Draft>): boolean {
  return Object.values(errors).some((message) => message !== undefined);
}

/** Stores the draft of an editor or a sheet. `Draft` must be serialisable as JSON. */
export function useForm<Draft extends object, Value>({
  createDraft,
  resumedDraft,
  parseDraft,
  save,
}: FormOptions<Draft, Value>): Form<Draft> {
  const dispatch = useAppDispatch();
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState(resumedDraft ?? initialDraft);
  // `submit` can follow an asynchronous `updateDraft` before the next render.
  const latestDraft = useRef(draft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isSaveStarted = useRef(false);
  const inputByField = useRef(new Map<keyof Draft, TextInput | null>());

  const currentResult = wasSubmitted ? parseDraft(draft) : undefined;
  const errors: FieldErrors<Draft> = currentResult && "errors" in currentResult ? currentResult.errors : {};
  const updateDraft = (changes: Partial<Draft>): void => {
    latestDraft.current = { ...latestDraft.current, ...changes };
    setDraft(latestDraft.current);
  };
  const focusField = (field: keyof Draft): void => inputByField.current.get(field)?.focus();

  const submit = async (): Promise<boolean> => {
    if (isSaveStarted.current) {
      return false;
    }
    const result = parseDraft(latestDraft.current);
    if ("errors" in result) {
      setWasSubmitted(true);
      const fields = Object.keys(result.errors) as (keyof Draft)[];
      const firstInvalidField = fields.find((field) => result.errors[field] !== undefined);
      if (firstInvalidField !== undefined) {
        focusField(firstInvalidField);
      }
      return false;
    }
    isSaveStarted.current = true;
    // The message of an earlier attempt stays until it is dismissed, and must not outlive a successful one.
    dispatch(dismissErrorNotice());
    const isSaved = await save(result.value);
    isSaveStarted.current = isSaved;
    return isSaved;
  };

  return {
    draft,
    errors,
    isDirty: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    updateDraft,
    bindTextField: (field) => ({
      value: draft[field] as string,
      error: errors[field],
      onChangeText: (text) => updateDraft({ [field]: text } as Partial<Draft>),
      ref: (input) => {
        inputByField.current.set(field, input);
      },
    }),
    focusField,
    submit,
  };
}
