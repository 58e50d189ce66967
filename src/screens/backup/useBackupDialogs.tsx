import { createRef, useEffect, useRef, type ComponentProps } from "react";

import type { Button } from "../../components/controls/Button";
import { Dialog } from "../../components/overlays/Dialog";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { useI18n } from "../../i18n/I18nContext";
import { BackupError } from "../../persistence/backup/BackupError";
import type { ProgressOptions } from "../../persistence/backup/progress";
import { FailedRecord } from "./FailedRecord";
import { ProgressSheet, type ProgressHandle } from "./ProgressSheet";

export type Choice<Value> = Omit<ComponentProps<typeof Button>, "onPress"> & { value: Value };

interface Question<Value> extends Omit<ComponentProps<typeof Dialog>, "actions" | "onDismiss"> {
  choices?: readonly Choice<Value>[];
}

interface BackupDialogs {
  /** Resolves to undefined when the dialog is dismissed. */
  askQuestion: <const Value>(question: Question<Value>) => Promise<Value | undefined>;
  runWithProgress: <Result>(
    title: string,
    run: (options: ProgressOptions) => Promise<Result>,
  ) => Promise<Result>;
  runWithSpinner: <Result>(title: string, run: () => Promise<Result>) => Promise<Result>;
  /** Resolves to undefined after it has shown the cause of a `BackupError`. */
  catchFailure: <Result>(title: string, promise: Promise<Result>) => Promise<Result | undefined>;
}

/** The steps of a backup or a restore, as promises. Unmounting cancels the current step, so its caller can clean up. */
export function useBackupDialogs(): BackupDialogs {
  const { t } = useI18n();
  const showOverlay = useOverlay();
  const cancelStep = useRef<() => void>(undefined);
  useEffect(() => () => cancelStep.current?.(), []);

  const askQuestion: BackupDialogs["askQuestion"] = ({ choices = [], ...dialogProps }) =>
    new Promise((resolve) => {
      const dismiss = (): void => resolve(undefined);
      const actions = choices.map(({ value, ...button }) => ({ ...button, onPress: () => resolve(value) }));
      cancelStep.current = dismiss;
      showOverlay(<Dialog {...dialogProps} actions={actions} onDismiss={dismiss} />);
    });

  return {
    askQuestion,

    runWithProgress(title, run) {
      const controller = new AbortController();
      const progress = createRef<ProgressHandle>();
      cancelStep.current = () => controller.abort();
      const close = showOverlay(<ProgressSheet ref={progress} title={title} onCancel={cancelStep.current} />);
      return run({
        signal: controller.signal,
        onProgress: (fraction) => progress.current?.setFraction(fraction),
      }).finally(close);
    },

    runWithSpinner(title, run) {
      const close = showOverlay(<ProgressSheet title={title} />);
      return run().finally(close);
    },

    async catchFailure(title, promise) {
      try {
        return await promise;
      } catch (error) {
        if (!(error instanceof BackupError)) {
          throw error;
        }
        if (error.reason !== "cancelled") {
          const children = error.location && <FailedRecord location={error.location} />;
          await askQuestion({ title, message: t(`backup.failures.${error.reason}`), children });
        }
        return undefined;
      }
    },
  };
}
