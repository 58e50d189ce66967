import { useEffect, type ReactNode } from "react";

import { Row } from "../../components/lists/Row";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useForm } from "../../hooks/useForm";
import { useI18n } from "../../i18n/I18nContext";
import { updateSettings } from "../../store/core/actions";
import { selectSettings } from "../../store/core/selectors";
import { commitAction } from "../../store/core/thunks";
import { useTheme } from "../../theme/ThemeContext";
import { FormSheet } from "../shared/FormSheet";
import { createContactDraft, parseContactDraft } from "./contactDraft";
import { EmergencyContactFields } from "./EmergencyContactFields";

export function EmergencyContactRow({ isInitiallyOpen }: { isInitiallyOpen: boolean }): ReactNode {
  const { t } = useI18n();
  const showOverlay = useOverlay();
  const { isStacked } = useTheme();
  const { emergencyName, emergencyPhone } = useAppSelector(selectSettings);
  const contact = [emergencyName, emergencyPhone].filter(Boolean).join(isStacked ? "\n" : " · ");

  useEffect(() => {
    if (isInitiallyOpen) {
      showOverlay(<EmergencyContactSheet />);
    }
  }, [isInitiallyOpen, showOverlay]);

  return (
    <Row
      icon="call-outline"
      label={t("settings.contact.title")}
      description={contact || t("settings.contact.explanation")}
      onPress={() => showOverlay(<EmergencyContactSheet />)}
    />
  );
}

function EmergencyContactSheet(): ReactNode {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const form = useForm({
    createDraft: () => createContactDraft(settings),
    parseDraft: (draft) => parseContactDraft(draft, t, settings.emergencyName),
    save: (contact) => dispatch(commitAction(updateSettings(contact))),
  });
  return (
    <FormSheet title={t("settings.contact.title")} saveLabel={t("common.save")} form={form}>
      {(submit) => <EmergencyContactFields form={form} onSubmit={submit} />}
    </FormSheet>
  );
}
