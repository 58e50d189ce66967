import { useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import type { IconAction } from "../../components/controls/IconButton";
import { getMergeKey } from "../../domain/shopping/items";
import type { ItemInput } from "../../domain/shopping/shoppingList";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectList, selectListItems } from "../../store/shopping/selectors";
import { saveNewItems, shareList } from "../../store/shopping/thunks";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import type { StackScreenProps } from "../../types/routes";
import { StackScreen } from "../shared/StackScreen";
import { AddBar } from "./AddBar";
import { ItemList, type ScrollRequest } from "./ItemList";
import { hasLongName, ListHeading } from "./ListHeading";
import { useListMenu } from "./useListMenu";

export function ShoppingListScreen({ route, navigation }: StackScreenProps<"ShoppingList">): ReactNode {
  const { listId, itemId, isNew } = route.params;
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  const { isSimple, isStacked } = useTheme();
  const openMenu = useListMenu();
  const list = useAppSelector((state) => selectList(state, listId));
  const hasItems = useAppSelector((state) => selectListItems(state, listId).length > 0);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest>({
    isTarget: (item) => item.id === itemId,
  });

  useEffect(() => {
    if (!list) {
      navigation.goBack();
    }
  }, [list, navigation]);

  if (!list) {
    return null;
  }

  const saveItems = async (inputs: ItemInput[]): Promise<boolean> => {
    const isStored = await dispatch(saveNewItems(listId, inputs));
    const [firstInput] = inputs;
    if (isStored && firstInput) {
      const mergeKey = getMergeKey(firstInput);
      setScrollRequest({ isTarget: (item) => getMergeKey(item) === mergeKey });
      // Several items have a notice, which is announced already.
      if (inputs.length === 1) {
        AccessibilityInfo.announceForAccessibility(t("shopping.added", { count: 1 }));
      }
    }
    return isStored;
  };

  const shareAction: IconAction = {
    icon: "share-outline",
    label: t("common.share"),
    onPress: () => void dispatch(shareList(list)),
  };
  const menuAction: IconAction = {
    icon: "ellipsis-horizontal",
    label: t("shopping.menu.open"),
    onPress: () => openMenu(list),
  };
  // The progress stays in view, unless its heading would leave too little room above the keyboard.
  const isHeadingPinned = !isStacked && !hasLongName(list);
  const heading = <ListHeading list={list} />;

  return (
    <StackScreen
      isList
      headerActions={hasItems && !isSimple ? [shareAction, menuAction] : [menuAction]}
      footer={<AddBar listId={listId} autoFocus={isNew} saveItems={saveItems} />}
    >
      {isHeadingPinned && <View style={styles.pinnedHeading}>{heading}</View>}
      <ItemList listId={listId} header={!isHeadingPinned && heading} scrollRequest={scrollRequest} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  pinnedHeading: { paddingHorizontal: SPACING.lg },
});
