import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { DividedRows } from "../../components/layout/Card";
import { Row, StaticRow } from "../../components/lists/Row";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectDocumentsByStatus, selectHasDocuments } from "../../store/documents/selectors";
import { selectAreDocumentsLocked } from "../../store/lock/selectors";
import { UnlockRow } from "../lock/UnlockRow";
import { HomeCard } from "../shared/HomeCard";
import { DocumentRow } from "./DocumentRow";
import { useOpenDocumentEditor } from "./useOpenDocumentEditor";

const MAX_ROW_COUNT = 3;

export function DocumentsHomeCard(): ReactNode {
  const navigation = useNavigation();
  const { t } = useI18n();
  const openEditor = useOpenDocumentEditor();
  const hasDocuments = useAppSelector(selectHasDocuments);
  const isLocked = useAppSelector(selectAreDocumentsLocked);
  const openDocumentsTab = (): void => navigation.navigate("Tabs", { screen: "Documents" });

  return (
    <HomeCard
      icon="id-card-outline"
      title={t("common.modules.documents")}
      onOpen={openDocumentsTab}
      emptyPrompt={
        hasDocuments ? undefined : { label: t("documents.empty.action"), onPress: () => openEditor() }
      }
    >
      {isLocked ? <UnlockRow /> : <ExpiringDocuments onShowAll={openDocumentsTab} />}
    </HomeCard>
  );
}

function ExpiringDocuments({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const { t, formatDate } = useI18n();
  const { expiresSoon, expired, valid } = useAppSelector(selectDocumentsByStatus);
  // Documents that ended long ago must not push out one that can still be renewed in time.
  const documents = [...expiresSoon, ...expired];

  if (documents.length === 0) {
    const nextExpiry = valid[0]?.expiresOn;
    return (
      <StaticRow
        icon="checkmark-circle-outline"
        color="success"
        label={t("documents.allInOrder")}
        description={
          nextExpiry && t("documents.nextExpiry", { date: formatDate(nextExpiry, "dayMonthYear") })
        }
      />
    );
  }
  const hiddenCount = documents.length - MAX_ROW_COUNT;
  return (
    <DividedRows inset={70}>
      {documents.slice(0, MAX_ROW_COUNT).map((document) => (
        <DocumentRow key={document.id} document={document} detail="expiry" />
      ))}
      {hiddenCount > 0 && (
        <Row color="primary" label={t("documents.moreToCheck", { count: hiddenCount })} onPress={onShowAll} />
      )}
    </DividedRows>
  );
}
