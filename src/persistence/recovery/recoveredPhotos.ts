import { createBlankDocument, type PersonalDocument } from "../../domain/documents/document";
import type { Services } from "../../services/services";

/** Returns a document for each stored photo outside `knownPaths`, because a restore drops a photo without a record. */
export async function createRecoveredDocuments(
  { photoStorage, generateId }: Services,
  knownPaths: ReadonlySet<string>,
  getTitle: (photoNumber: number) => string,
): Promise<PersonalDocument[]> {
  const storedPaths = await photoStorage.listPaths().catch(() => []);
  return storedPaths
    .filter((path) => !knownPaths.has(path))
    .map((photoPath, index) => ({
      ...createBlankDocument(generateId()),
      title: getTitle(index + 1),
      photoPath,
    }));
}
