import type { ReactElement, ReactNode } from "react";

import { AppProviders } from "@/components/AppProviders";
import { useAppStartup } from "@/hooks/useAppStartup";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { AppServices } from "@/services/types";

interface AppProps {
  apiUrl: string;
  services: AppServices;
  /** Rendered above the screens, inside the providers. */
  children?: ReactNode;
}

export function App({ apiUrl, services, children }: AppProps): ReactElement | null {
  // The splash screen stays until the first content is drawn.
  if (!useAppStartup(apiUrl, services)) return null;
  return (
    <AppProviders services={services}>
      <RootNavigator />
      {children}
    </AppProviders>
  );
}
