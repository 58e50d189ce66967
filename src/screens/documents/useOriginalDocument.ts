import { useState } from "react";

import { findRecord } from "../../domain/appData";
import { createBlankDocument, type PersonalDocument } from "../../domain/documents/document";
import { useAppStore } from "../../hooks/storeHooks";
import { useServices } from "../../services/ServicesContext";

/** Returns the document as it was when the screen opened, so that saving or deleting it does not change the screen. */
export function useOriginalDocument(documentId: string | undefined): {
  original: PersonalDocument;
  isNew: boolean;
} {
  const store = useAppStore();
  const { generateId } = useServices();
  const [result] = useState(() => {
    const storedDocument = documentId && findRecord(store.getState().data, "documents", documentId);
    return { original: storedDocument || createBlankDocument(generateId()), isNew: !storedDocument };
  });
  return result;
}
