import { useState, type ReactNode } from "react";

import { Button } from "../../components/controls/Button";
import { Hint } from "../../components/feedback/Hint";
import { Card } from "../../components/layout/Card";
import { CurrencyList } from "../../components/money/CurrencyList";
import { useBackButton } from "../../components/overlays/useBackButton";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useForm } from "../../hooks/useForm";
import { useSettings } from "../../hooks/useSettings";
import { useI18n } from "../../i18n/I18nContext";
import { finishFirstRun } from "../../store/core/finishFirstRun";
import { useRestoreBackup } from "../backup/useRestoreBackup";
import { createContactDraft, parseContactDraft } from "../settings/contactDraft";
import { EmergencyContactFields } from "../settings/EmergencyContactFields";
import { TextSizeRow } from "../settings/TextSizeRow";
import { Screen } from "../shared/Screen";
import { LanguageCards } from "./LanguageCards";
import { ModeCards } from "./ModeCards";
import { StepHeader } from "./StepHeader";
import { WelcomeHeader } from "./WelcomeHeader";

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
    parseDraft: (draft) => (hasContactStep ? parseContactDraft(draft, t) : { value: {} }),
    save: (contact) => dispatch(finishFirstRun(contact)),
  });
  const goForward = (): void => (isLastStep ? void contactForm.submit() : setStepIndex(stepIndex + 1));
  const goBack = (): void => setStepIndex(stepIndex - 1);
  useBackButton(stepIndex > 0 ? goBack : undefined);

  const stepHeader = (
    <StepHeader
      title={t(`onboarding.${step}.title`)}
      message={t(`onboarding.${step}.message`)}
      stepNumber={stepIndex + 1}
      stepCount={stepCount}
      onBack={goBack}
    />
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
          <WelcomeHeader />
          <LanguageCards value={settings.language} onChange={(language) => changeSettings({ language })} />
        </>
      )}
      {step === "mode" && (
        <>
          {stepHeader}
          <ModeCards value={settings.mode} onChange={(mode) => changeSettings({ mode })} />
          {settings.mode === "simple" && (
            <Card>
              <TextSizeRow />
            </Card>
          )}
          <Hint icon="lock-closed-outline" text={t("onboarding.privacy")} />
        </>
      )}
      {step === "currency" && (
        <CurrencyList
          header={stepHeader}
          value={settings.currency}
          onChange={(currency) => changeSettings({ currency })}
        />
      )}
      {step === "contact" && (
        <>
          {stepHeader}
          <EmergencyContactFields form={contactForm} onSubmit={goForward} />
        </>
      )}
    </Screen>
  );
}
