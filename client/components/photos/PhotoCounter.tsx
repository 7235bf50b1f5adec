import type { ReactElement } from "react";

import { Badge } from "@/components/ui/Badge";
import { isolateLeftToRight } from "@/lib/textDirection";

interface PhotoCounterProps {
  index: number;
  photoCount: number;
}

export function PhotoCounter({ index, photoCount }: PhotoCounterProps): ReactElement | null {
  if (photoCount < 2) return null;
  return <Badge tone="overlay" label={isolateLeftToRight(`${index + 1} / ${photoCount}`)} />;
}
