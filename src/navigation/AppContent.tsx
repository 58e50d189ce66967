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
import { ThemeProvider } from "../theme/ThemeContext";
import { RootNavigator } from "./RootNavigator";

function selectAppearanceSettings(state: RootState): AppearanceSettings {
  const { mode, theme, colourTheme, highContrast, textScale } = selectSettings(state);
  return { mode, theme, colourTheme, highContrast, textScale };
}

/** The splash screen stays until the stored data and the fonts have loaded. */
export function AppContent(): ReactNode {
  const isLoading = useAppSelector((state) => state.storage.status === "loading");
  return isLoading ? null : <LoadedContent />;
}

/** The providers that depend on the stored settings. */
function LoadedContent(): ReactNode {
  const { lifecycle } = useServices();
  const i18n = useAppSelector(selectI18n);
  const appearanceSettings = useAppSelector(selectAppearanceSettings, shallowEqual);
  useEffect(() => {
    lifecycle.hideSplashScreen();
  }, [lifecycle]);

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
