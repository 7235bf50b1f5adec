import type { ReactElement } from "react";

import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";

export function CardsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={120} radius="card" />
      <SkeletonBlock height={120} radius="card" />
      <SkeletonBlock height={120} radius="card" />
    </Skeleton>
  );
}
