import { useNavigation } from "@react-navigation/native";

/** The returned function opens the document with `documentId`, or a new one. */
export function useOpenDocumentEditor(): (documentId?: string) => void {
  const navigation = useNavigation();
  return (documentId) => navigation.navigate("DocumentEditor", { documentId });
}
