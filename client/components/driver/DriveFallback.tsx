import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { QueryFallback } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { sizes } from "@/constants/theme";

/** The Drive tab while `query` has no data. */
export function DriveFallback({ query }: { query: UseQueryResult }): ReactElement {
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={60} radius="sheet" />
      <SkeletonBlock height={320} radius="card" />
      <SkeletonBlock height={24} width="60%" />
      <SkeletonBlock height={sizes.button} radius="pill" />
    </Skeleton>
  );
  return (
    <ScrollScreen header={null}>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollScreen>
  );
}
