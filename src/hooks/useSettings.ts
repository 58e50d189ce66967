import type { Settings } from "../domain/settings";
import { updateSettings } from "../store/core/actions";
import { selectSettings } from "../store/core/selectors";
import { useAppDispatch, useAppSelector } from "./storeHooks";

/** A change applies and is stored at once. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector(selectSettings), (changes) => dispatch(updateSettings(changes))];
}
