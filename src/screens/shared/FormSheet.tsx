import { useState, type ReactNode } from "react";

import { Button } from "../../components/controls/Button";
import { FieldError } from "../../components/feedback/Hint";
import { useCloseOverlay } from "../../components/overlays/OverlayHost";
import { Sheet } from "../../components/overlays/Sheet";
import { useAppSelector } from "../../hooks/storeHooks";
import { useDiscardDialog } from "../../hooks/useDiscardDialog";
import type { Form } from "../../hooks/useForm";

interface FormSheetProps {
  title: string;
  saveLabel: string;
  form: Pick<Form<object>, "isDirty" | "submit">;
  /** Receives `submit`, for the return key of the last field. */
  children: (submit: () => void) => ReactNode;
}

/** A short form in a sheet. It closes only after a successful commit, and asks before it discards changes. */
export function FormSheet({ title, saveLabel, form, children }: FormSheetProps): ReactNode {
  const close = useCloseOverlay();
  const askToDiscard = useDiscardDialog();
  const notice = useAppSelector((state) => state.notice);
  const [initialNotice] = useState(notice);

  const submit = (): void => {
    void form.submit().then((isStored) => isStored && close());
  };

  return (
    <Sheet
      title={title}
      footer={<Button label={saveLabel} onPress={submit} />}
      onRequestClose={form.isDirty ? () => askToDiscard(close) : close}
    >
      {children(submit)}
      {/* The sheet covers the snackbar, so it repeats the message of a failed write. */}
      {notice !== initialNotice && notice.content?.isError && <FieldError message={notice.content.message} />}
    </Sheet>
  );
}
