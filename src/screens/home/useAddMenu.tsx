import { useNavigation } from "@react-navigation/native";

import { MenuSheet, type MenuAction } from "../../components/overlays/MenuSheet";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { isModuleVisible, MODULES, type Module } from "../../domain/modes";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectMode } from "../../store/core/selectors";
import { useStartNewList } from "../shopping/useStartNewList";

/** Returns a function that offers to add each kind of record that the mode shows. */
export function useAddMenu(): () => void {
  const navigation = useNavigation();
  const { t } = useI18n();
  const mode = useAppSelector(selectMode);
  const showOverlay = useOverlay();
  const startNewList = useStartNewList();

  const actionByModule: Record<Module, MenuAction> = {
    tasks: {
      icon: "checkmark-circle-outline",
      label: t("home.addMenu.task"),
      onPress: () => navigation.navigate("TaskEditor"),
    },
    shopping: { icon: "basket-outline", label: t("home.addMenu.list"), onPress: startNewList },
    receipts: {
      icon: "receipt-outline",
      label: t("home.addMenu.receipt"),
      onPress: () => navigation.navigate("ReceiptEditor"),
    },
    documents: {
      icon: "id-card-outline",
      label: t("home.addMenu.document"),
      onPress: () => navigation.navigate("DocumentEditor"),
    },
  };
  const actions = MODULES.filter((module) => isModuleVisible(mode, module)).map(
    (module) => actionByModule[module],
  );
  return () => showOverlay(<MenuSheet title={t("home.addMenu.title")} actions={actions} />);
}
