import { App } from "@/App";
import { useDirection } from "@/hooks/useLocale";
import { setLocale } from "@/stores/preferences";
import { dismissSheet } from "@/stores/sheet";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { TestLoginPanel } from "../TestLoginPanel";
import { browserServices } from "./browserServices";
import { previewOptions } from "./previewOptions";

const apiUrl = previewOptions.apiUrl ?? `http://${window.location.hostname}:8000`;

Object.assign(previewOptions, { setLocale, dismissSheet });

export function PreviewApp(): ReactElement {
  return (
    <PhoneFrame>
      <App apiUrl={apiUrl} services={browserServices}>
        {!previewOptions.isLoginPanelHidden && <TestLoginPanel />}
      </App>
    </PhoneFrame>
  );
}

function PhoneFrame({ children }: { children: ReactElement }): ReactElement {
  // react-native-web resolves start and end from the `dir` prop, not from the `direction` style.
  const directionProps = { dir: useDirection() } as ViewProps;
  return (
    <View {...directionProps} style={styles.phone}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, width: "100%", maxWidth: 430, marginHorizontal: "auto", overflow: "hidden" },
});
