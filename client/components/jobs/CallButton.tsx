import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { useLinks } from "@/hooks/useLinks";

interface CallButtonProps {
  label: string;
  /** The button is hidden if the number is private (null) or erased (empty). */
  phone: string | null;
}

export function CallButton({ label, phone }: CallButtonProps): ReactElement | null {
  const { openDialer } = useLinks();
  if (!phone) return null;
  return (
    <IconButton icon="call" variant="tinted" label={label} onPress={() => openDialer(phone)} />
  );
}
