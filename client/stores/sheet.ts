import type { ReactElement } from "react";
import { create } from "zustand";

export interface OpenSheet {
  id: number;
  content: ReactElement;
  dismiss: () => void;
}

export const useSheetStore = create<{ sheet: OpenSheet | null }>(() => ({ sheet: null }));

let lastSheetId = 0;

/**
 * Shows a bottom sheet in place of any open one. Resolves to the value that the content passes to
 * `close`, or to undefined if the user dismisses the sheet.
 */
export function openSheet<Result = void>(
  renderContent: (close: (result?: Result) => void) => ReactElement,
): Promise<Result | undefined> {
  dismissSheet();
  const id = ++lastSheetId;
  return new Promise((resolve) => {
    function close(result?: Result): void {
      if (useSheetStore.getState().sheet?.id === id) useSheetStore.setState({ sheet: null });
      resolve(result);
    }
    useSheetStore.setState({
      sheet: { id, content: renderContent(close), dismiss: () => close() },
    });
  });
}

export function dismissSheet(): void {
  useSheetStore.getState().sheet?.dismiss();
}
