import type { Coordinates, Locale } from "@/api/generated";
import type { PermissionKind, PermissionStatus } from "@/services/types";

/** What an end-to-end test sets on `window.rawanPreview`, before or after the app starts. */
export interface PreviewOptions {
  apiUrl?: string;
  /** Used until the app stores or deletes a token itself. */
  token?: string;
  position?: Coordinates;
  permissions?: Partial<Record<PermissionKind, PermissionStatus>>;
  isLoginPanelHidden?: boolean;
  /** Set by the preview, so that a test can control the app from any screen. */
  setLocale?: (locale: Locale) => void;
  dismissSheet?: () => void;
}

declare global {
  interface Window {
    rawanPreview?: PreviewOptions;
  }
}

export const previewOptions: PreviewOptions = (window.rawanPreview ??= {});
