import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { queryClient } from "@/api/queryClient";
import { persistOptions } from "@/api/queryPersistence";
import { CrashView } from "@/components/CrashView";
import { ToastHost } from "@/components/ui/ToastHost";
import { SocketContext, useSessionSocket } from "@/hooks/realtime/useSocket";
import { useDirection } from "@/hooks/useLocale";
import { ServicesContext } from "@/hooks/useServices";
import { DARK_THEME, LIGHT_THEME, ThemeContext, useTheme } from "@/hooks/useTheme";
import type { AppServices } from "@/services/types";
import { dismissSheet } from "@/stores/sheet";

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const socket = useSessionSocket(services);
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  return (
    <ServicesContext value={services}>
      <SocketContext value={socket}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <ThemeContext value={theme}>
            <InterfaceProviders>{children}</InterfaceProviders>
          </ThemeContext>
        </PersistQueryClientProvider>
      </SocketContext>
    </ServicesContext>
  );
}

function InterfaceProviders({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const direction = useDirection();
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [colors, isDark]);

  // The `direction` style mirrors the layout at once; I18nManager would need a restart.
  return (
    <GestureHandlerRootView style={{ flex: 1, direction, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ErrorBoundary FallbackComponent={CrashView} onReset={discardTransientState}>
            <NavigationContainer
              theme={navigationTheme}
              direction={direction}
              documentTitle={{ enabled: false }}
            >
              {children}
              <ToastHost />
            </NavigationContainer>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** A cached response or an open sheet may be the cause of a crash, and would repeat it. */
function discardTransientState(): void {
  dismissSheet();
  queryClient.clear();
}
