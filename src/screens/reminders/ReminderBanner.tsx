import type { ReactNode } from "react";

import type { UserAction } from "../../components/controls/Button";
import { Banner } from "../../components/feedback/Banner";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectReminderProblem } from "../../store/reminders/selectors";
import { enableNotifications, updateReminders } from "../../store/reminders/thunks";

/** Says why reminders cannot fire, and offers the remedy. It shows nothing while they can. */
export function ReminderBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  const problem = useAppSelector(selectReminderProblem);
  if (!problem) {
    return null;
  }

  const action: UserAction =
    problem === "failed"
      ? { label: t("common.tryAgain"), onPress: () => void dispatch(updateReminders("change")) }
      : { label: t("reminders.banner.turnOn"), onPress: () => void dispatch(enableNotifications()) };
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t(`reminders.banner.${problem}`)}
      actions={[action]}
    />
  );
}
