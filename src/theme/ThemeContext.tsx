import { StatusBar } from "expo-status-bar";
import { createContext, use, useMemo, type ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { createTheme, type AppearanceSettings, type Theme } from "./createTheme";
import { createPaperTheme } from "./paperTheme";

const ThemeContext = createContext<Theme | undefined>(undefined);

interface ThemeProviderProps {
  /** Must keep its identity while its values are the same, because a new theme re-renders every screen. */
  settings: AppearanceSettings;
  children: ReactNode;
}

export function ThemeProvider({ settings, children }: ThemeProviderProps): ReactNode {
  const isDark = useColorScheme() === "dark";
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const isReducedMotion = useReducedMotion();
  const theme = useMemo(
    () => createTheme(settings, { isDark, fontScale, windowWidth, isReducedMotion }),
    [settings, isDark, fontScale, windowWidth, isReducedMotion],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>
        <StatusBar style={theme.isDark ? "light" : "dark"} />
        {children}
      </PaperThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) {
    throw new Error("useTheme was called outside a ThemeProvider");
  }
  return theme;
}
