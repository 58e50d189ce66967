import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/controls/Button";
import { Hint } from "../../components/feedback/Hint";
import { useAnnouncement } from "../../components/feedback/useAnnouncement";
import { ScreenTitle } from "../../components/layout/Headers";
import { ChoiceList } from "../../components/lists/ChoiceList";
import { Logo } from "../../components/Logo";
import { CurrencyList } from "../../components/money/CurrencyList";
import { useBackButton } from "../../components/overlays/useBackButton";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useForm } from "../../hooks/useForm";
import { useSettings } from "../../hooks/useSettings";
import { useI18n } from "../../i18n/I18nContext";
import { LANGUAGE_OPTIONS } from "../../i18n/languageNames";
import { finishFirstRun } from "../../store/core/finishFirstRun";
import { SPACING } from "../../theme/tokens";
import { useRestoreBackup } from "../backup/useRestoreBackup";
import { createContactDraft, parseContactDraft } from "../settings/contactDraft";
import { EmergencyContactFields } from "../settings/EmergencyContactFields";
import { TextSizeControl } from "../settings/TextSizeControl";
import { Screen } from "../shared/Screen";
import { ModeCards } from "./ModeCards";
import { StepHeader } from "./StepHeader";

const STEPS = ["language", "mode", "currency", "contact"] as const;

/** Each choice applies at once, and nothing is stored before the last step. */
export function FirstRunScreen(): ReactNode {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const [settings, changeSettings] = useSettings();
  const restoreBackup = useRestoreBackup();
  const [stepIndex, setStepIndex] = useState(0);
  const hasContactStep = settings.mode === "simple";
  const stepCount = hasContactStep ? STEPS.length : STEPS.length - 1;
  const step = STEPS[stepIndex] ?? "language";
  const isLastStep = stepIndex === stepCount - 1;

  const contactForm = useForm({
    createDraft: () => createContactDraft(settings),
    parseDraft: (draft) => (hasContactStep ? parseContactDraft(t, draft) : { value: {} }),
    save: (contact) => dispatch(finishFirstRun(contact)),
  });
  const goForward = (): void => (isLastStep ? void contactForm.submit() : setStepIndex(stepIndex + 1));
  const goBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useBackButton(goBack);
  useAnnouncement(t(`onboarding.${step}.title`));

  const introduction = (
    <View style={styles.introduction}>
      {/* The header scrolls, to leave room for a field above the keyboard on a small phone. */}
      <StepHeader stepNumber={stepIndex + 1} stepCount={stepCount} onBack={goBack} />
      {step === "language" && <Logo size={56} />}
      <ScreenTitle>{t(`onboarding.${step}.title`)}</ScreenTitle>
      <AppText color="textMuted">{t(`onboarding.${step}.message`)}</AppText>
    </View>
  );

  return (
    <Screen
      key={step}
      isList={step === "currency"}
      footer={
        <>
          <Button label={t(isLastStep ? "onboarding.finish" : "common.continue")} onPress={goForward} />
          {step === "language" && (
            <Button variant="text" label={t("backup.restore.action")} onPress={restoreBackup} />
          )}
        </>
      }
    >
      {step === "language" && (
        <>
          {introduction}
          <ChoiceList
            label={t("settings.language")}
            options={LANGUAGE_OPTIONS}
            value={settings.language}
            onChange={(language) => changeSettings({ language })}
          />
        </>
      )}
      {step === "mode" && (
        <>
          {introduction}
          <ModeCards value={settings.mode} onChange={(mode) => changeSettings({ mode })} />
          {settings.mode === "simple" && <TextSizeControl />}
          <Hint icon="lock-closed-outline" text={t("onboarding.privacy")} />
        </>
      )}
      {step === "currency" && (
        <CurrencyList
          header={introduction}
          value={settings.currency}
          onChange={(currency) => changeSettings({ currency })}
        />
      )}
      {step === "contact" && (
        <>
          {introduction}
          <EmergencyContactFields form={contactForm} onSubmit={goForward} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
