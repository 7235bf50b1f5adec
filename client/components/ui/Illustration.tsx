import { Image } from "expo-image";
import type { ReactElement } from "react";

import { type IllustrationName, illustrations } from "@/constants/illustrations";

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps): ReactElement {
  return (
    <Image
      aria-hidden
      recyclingKey={name}
      source={illustrations[name]}
      style={{ width: size, height: size }}
    />
  );
}
