import type { ReactElement } from "react";

import { SessionDataProvider } from "@/components/SessionDataProvider";
import { SheetHost } from "@/components/ui/sheets/SheetHost";
import { useProfile } from "@/hooks/account/useProfile";
import { ModeTabs } from "@/navigation/ModeTabs";
import { accountRoutes } from "@/navigation/routes/account";
import { adminRoutes } from "@/navigation/routes/admin";
import { chatRoutes } from "@/navigation/routes/chat";
import { driverRoutes } from "@/navigation/routes/driver";
import { foodRoutes } from "@/navigation/routes/food";
import { marketRoutes } from "@/navigation/routes/market";
import { ridesRoutes } from "@/navigation/routes/rides";
import { vendorRoutes } from "@/navigation/routes/vendor";
import { SessionEffects } from "@/navigation/SessionEffects";
import { Stack, STACK_SCREEN_OPTIONS } from "@/navigation/Stack";
import { CodeScreen } from "@/screens/auth/CodeScreen";
import { LanguageScreen } from "@/screens/auth/LanguageScreen";
import { PhoneScreen } from "@/screens/auth/PhoneScreen";
import { ProfileSetupScreen } from "@/screens/auth/ProfileSetupScreen";
import { usePreferencesStore } from "@/stores/preferences";
import { useSessionStore } from "@/stores/session";

export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const hasChosenLocale = usePreferencesStore((state) => state.hasChosenLocale);
  if (!isSignedIn || !hasChosenLocale) return <SignInNavigator hasChosenLocale={hasChosenLocale} />;
  return (
    <SessionDataProvider>
      <SheetHost>
        <SignedInNavigator />
      </SheetHost>
    </SessionDataProvider>
  );
}

function SignInNavigator({ hasChosenLocale }: { hasChosenLocale: boolean }): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      {hasChosenLocale ? (
        <>
          <Stack.Screen name="Phone" component={PhoneScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </>
      ) : (
        <Stack.Screen name="Language" component={LanguageScreen} />
      )}
    </Stack.Navigator>
  );
}

function SignedInNavigator(): ReactElement {
  const hasName = useProfile().name !== "";
  return (
    <>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        {hasName ? (
          <Stack.Screen name="Tabs" component={ModeTabs} />
        ) : (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {accountRoutes}
        {ridesRoutes}
        {foodRoutes}
        {marketRoutes}
        {chatRoutes}
        {driverRoutes}
        {vendorRoutes}
        {adminRoutes}
      </Stack.Navigator>
      {hasName && <SessionEffects />}
    </>
  );
}
