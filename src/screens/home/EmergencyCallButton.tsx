import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/controls/Touchable";
import { Icon } from "../../components/Icon";
import { Dialog } from "../../components/overlays/Dialog";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { toDiallableNumber } from "../../domain/phoneNumbers";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { useServices } from "../../services/ServicesContext";
import { selectSettings } from "../../store/core/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";

export function EmergencyCallButton(): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { links } = useServices();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const { emergencyName, emergencyPhone = "" } = useAppSelector(selectSettings);
  const phoneNumber = toDiallableNumber(emergencyPhone);
  const contactLabel = phoneNumber ? emergencyName || emergencyPhone : t("home.call.setUp");

  const showNumber = (): void => {
    showOverlay(
      <Dialog title={t("home.call.failedTitle")} message={t("home.call.failedMessage")}>
        <AppText selectable variant="title" style={styles.number}>
          {emergencyPhone}
        </AppText>
      </Dialog>,
    );
  };

  const startCall = (): void => {
    if (phoneNumber) {
      links.openDialler(phoneNumber).catch(showNumber);
    } else {
      navigation.navigate("Settings", { section: "emergencyContact" });
    }
  };

  return (
    <Touchable
      role="button"
      aria-label={`${t("home.call.label")}, ${contactLabel}`}
      onPress={startCall}
      style={[styles.button, { backgroundColor: colors.error }]}
    >
      <Icon name="call" size={28} color="surface" />
      <View style={styles.texts}>
        <AppText color="surface">{t("home.call.label")}</AppText>
        <AppText variant="callToAction" color="surface">
          {contactLabel}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
  number: { textAlign: "center" },
});
