import { useEffect, useState } from "react";

const INPUT_DELAY_MS = 600;

/**
 * True for `INPUT_DELAY_MS` after the caller mounts. A button that appears in place of another
 * control is disabled meanwhile, so that it cannot receive a tap meant for that control.
 */
export function useIsInputDelayed(): boolean {
  const [isDelayed, setIsDelayed] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(false), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDelayed;
}
