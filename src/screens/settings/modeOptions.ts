import type { IconName } from "../../components/Icon";
import { MODES, type Mode } from "../../domain/settings";
import type { Translate } from "../../i18n/createTranslate";

export interface ModeOption {
  value: Mode;
  label: string;
  description: string;
  icon: IconName;
}

const MODE_ICONS: Record<Mode, IconName> = {
  student: "school-outline",
  everyday: "home-outline",
  simple: "heart-outline",
};

export function getModeOptions(t: Translate): ModeOption[] {
  return MODES.map((mode) => ({
    value: mode,
    label: t(`settings.modes.${mode}.name`),
    description: t(`settings.modes.${mode}.description`),
    icon: MODE_ICONS[mode],
  }));
}
