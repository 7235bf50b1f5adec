import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";

/** The loading, offline or error screen of a ride that is not in the cache. */
export function RideFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t("rides.titles.generic")} />}>
      <QueryFallback
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={96} radius="card" />
            <SkeletonBlock height={116} radius="card" />
            <SkeletonBlock height={180} radius="card" />
          </Skeleton>
        }
      />
    </ScrollScreen>
  );
}
