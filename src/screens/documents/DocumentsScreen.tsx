import { useMemo, type ReactNode } from "react";

import { EmptyState } from "../../components/feedback/EmptyState";
import { GroupedList, type ListSection } from "../../components/lists/GroupedList";
import type { PersonalDocument } from "../../domain/documents/document";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectDocumentsByStatus, selectHasDocuments } from "../../store/documents/selectors";
import { selectAreDocumentsLocked } from "../../store/lock/selectors";
import { LockedState } from "../lock/LockedState";
import { TabScreen } from "../shared/TabScreen";
import { DocumentCard } from "./DocumentCard";
import { useOpenDocumentEditor } from "./useOpenDocumentEditor";

export function DocumentsScreen(): ReactNode {
  const { t } = useI18n();
  const openEditor = useOpenDocumentEditor();
  const hasDocuments = useAppSelector(selectHasDocuments);
  const isLocked = useAppSelector(selectAreDocumentsLocked);
  const title = t("common.modules.documents");
  const addAction = { label: t("documents.new"), onPress: () => openEditor() };

  if (isLocked) {
    return (
      <TabScreen title={title}>
        <LockedState />
      </TabScreen>
    );
  }
  if (!hasDocuments) {
    return (
      <TabScreen title={title}>
        <EmptyState
          illustration="documents"
          title={t("documents.empty.title")}
          message={t("documents.empty.message")}
          action={{ ...addAction, icon: "add" }}
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen title={title} addAction={addAction} isList>
      <DocumentList />
    </TabScreen>
  );
}

function renderDocument(document: PersonalDocument): ReactNode {
  return <DocumentCard document={document} />;
}

function DocumentList(): ReactNode {
  const { t } = useI18n();
  const { expired, expiresSoon, valid } = useAppSelector(selectDocumentsByStatus);
  const sections = useMemo((): ListSection<PersonalDocument>[] => {
    const expiring = [...expired, ...expiresSoon];
    return [
      {
        key: "expiring",
        label: { title: t("documents.needsALook"), color: "warning", detail: String(expiring.length) },
        items: expiring,
      },
      {
        key: "valid",
        label: { title: t("documents.allInOrder"), detail: String(valid.length) },
        items: valid,
      },
    ];
  }, [expired, expiresSoon, valid, t]);
  return <GroupedList sections={sections} renderItem={renderDocument} hasSeparateCards />;
}
