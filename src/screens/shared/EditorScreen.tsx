import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";

import { Button } from "../../components/controls/Button";
import { NavigationBar } from "../../components/layout/Headers";
import { useDeleteRecords, type DeleteRequest } from "../../hooks/useDeleteRecords";
import { useDiscardDialog } from "../../hooks/useDiscardDialog";
import type { Form } from "../../hooks/useForm";
import { useI18n } from "../../i18n/I18nContext";
import { Screen } from "./Screen";

interface EditorScreenProps {
  title: string;
  saveLabel: string;
  form: Pick<Form<object>, "isDirty" | "submit">;
  /** Adds the Delete button. */
  deleteRequest?: DeleteRequest;
  /** As a function, it receives `closeAfter`, which closes the editor once a change of its own is stored. */
  children: ReactNode | ((closeAfter: (isStored: Promise<boolean>) => void) => ReactNode);
}

/** The frame of every editor. It closes only after a successful commit, and asks before it discards changes. */
export function EditorScreen({
  title,
  saveLabel,
  form,
  deleteRequest,
  children,
}: EditorScreenProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useI18n();
  const deleteRecords = useDeleteRecords();
  const askToDiscard = useDiscardDialog();
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(form.isDirty && !isFinished, ({ data }) =>
    askToDiscard(() => navigation.dispatch(data.action)),
  );

  // This waits for the render in which `usePreventRemove` is off.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const closeAfter = (isStored: Promise<boolean>): void => {
    void isStored.then((result) => result && setIsFinished(true));
  };

  return (
    <Screen
      header={
        <NavigationBar
          title={title}
          leadingAction={{ icon: "close", label: t("common.close"), onPress: () => navigation.goBack() }}
        />
      }
      footer={<Button label={saveLabel} onPress={() => closeAfter(form.submit())} />}
    >
      {typeof children === "function" ? children(closeAfter) : children}
      {deleteRequest && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t("common.delete")}
          onPress={() => closeAfter(deleteRecords(deleteRequest))}
        />
      )}
    </Screen>
  );
}
