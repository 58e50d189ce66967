import { useFonts } from "expo-font";
import { useEffect, type ReactNode } from "react";
import { shallowEqual } from "react-redux";

import { OverlayHost } from "../components/overlays/OverlayHost";
import { useAppSelector } from "../hooks/storeHooks";
import { useNoticeTimeout } from "../hooks/useNoticeTimeout";
import { I18nContext } from "../i18n/I18nContext";
import { RenderErrorBoundary } from "../screens/shared/RenderErrorBoundary";
import { DoseQuestionHost } from "../screens/tasks/DoseQuestionHost";
import { useServices } from "../services/ServicesContext";
import { selectI18n, selectSettings } from "../store/core/selectors";
import type { RootState } from "../store/rootReducer";
import type { AppearanceSettings } from "../theme/createTheme";
import { FONT_ASSETS } from "../theme/fontAssets";
import { ThemeProvider } from "../theme/ThemeContext";
import { RootNavigator } from "./RootNavigator";

function selectAppearanceSettings(state: RootState): AppearanceSettings {
  const { mode, theme, colourTheme, highContrast, textScale } = selectSettings(state);
  return { mode, theme, colourTheme, highContrast, textScale };
}

/** The providers that depend on the stored settings. The splash screen stays until those and the fonts have loaded. */
export function AppContent(): ReactNode {
  const { lifecycle } = useServices();
  const i18n = useAppSelector(selectI18n);
  const appearanceSettings = useAppSelector(selectAppearanceSettings, shallowEqual);
  const isDataLoading = useAppSelector((state) => state.storage.status === "loading");
  // A font that fails to load must not keep people from their reminders: the system font replaces it.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = !isDataLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      lifecycle.hideSplashScreen();
    }
  }, [isReady, lifecycle]);

  if (!isReady) {
    return null;
  }
  return (
    <I18nContext value={i18n}>
      <ThemeProvider settings={appearanceSettings}>
        <RenderErrorBoundary>
          <OverlayHost>
            <RootNavigator />
            <NoticeTimeout />
            <DoseQuestionHost />
          </OverlayHost>
        </RenderErrorBoundary>
      </ThemeProvider>
    </I18nContext>
  );
}

// A component of its own, so that a new notice re-renders nothing above the screens.
function NoticeTimeout(): null {
  useNoticeTimeout();
  return null;
}
