import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { AppContent } from "./src/navigation/AppContent";
import type { Services } from "./src/services/services";
import { ServicesContext } from "./src/services/ServicesContext";
import { createAppStore } from "./src/store/createAppStore";
import { startApp } from "./src/store/startApp";
import { loadFonts } from "./src/theme/loadFonts";

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => store.dispatch(startApp(loadFonts())), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <AppContent />
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
