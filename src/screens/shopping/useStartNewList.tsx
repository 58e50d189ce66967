import { useNavigation } from "@react-navigation/native";

import { useOverlay } from "../../components/overlays/OverlayHost";
import { useAppDispatch } from "../../hooks/storeHooks";
import { createList } from "../../store/shopping/thunks";
import { ListNameSheet } from "./ListNameSheet";

/** Returns a function that asks for the name of a new list, then opens the list with its add bar focused. */
export function useStartNewList(): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showOverlay = useOverlay();

  const createAndOpenList = async (name: string): Promise<boolean> => {
    const listId = await dispatch(createList(name));
    if (listId !== undefined) {
      navigation.navigate("ShoppingList", { listId, isNew: true });
    }
    return listId !== undefined;
  };

  return () => showOverlay(<ListNameSheet saveName={createAndOpenList} />);
}
