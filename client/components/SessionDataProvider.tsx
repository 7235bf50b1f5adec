import type { ReactElement, ReactNode } from "react";

import { QueryFallback } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { ProfileContext, useProfileQuery } from "@/hooks/account/useProfile";
import { ServiceInfoContext, useServiceInfoQuery } from "@/hooks/useServiceInfo";

/** Loads what every signed-in screen needs. Both queries are cached, so it works offline. */
export function SessionDataProvider({ children }: { children: ReactNode }): ReactElement {
  const profile = useProfileQuery();
  const serviceInfo = useServiceInfoQuery();

  if (!profile.data || !serviceInfo.data) {
    return (
      <ScrollScreen header={null}>
        <QueryFallback query={profile.data ? serviceInfo : profile} />
      </ScrollScreen>
    );
  }
  return (
    <ProfileContext value={profile.data}>
      <ServiceInfoContext value={serviceInfo.data}>{children}</ServiceInfoContext>
    </ProfileContext>
  );
}
