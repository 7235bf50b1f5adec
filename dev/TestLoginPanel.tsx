import { getApiUrl } from "@/api/client";
import type { CodeRequestResult, SignInResult } from "@/api/generated";
import { client } from "@/api/generated/client.gen";
import { startSession } from "@/api/session";
import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Layout";
import { spacing } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { createThemedStyles } from "@/hooks/useTheme";
import { usePreferencesStore } from "@/stores/preferences";
import { type AppMode, setAppMode, useSessionStore } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { useMutation, useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface TestLogin {
  label: string;
  phone: string;
  mode: AppMode;
}

const http = client.instance;

/** Offers the seeded accounts under the sign-in screens, and shows the code that no SMS carries. */
export function TestLoginPanel(): ReactElement | null {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const hasChosenLocale = usePreferencesStore((state) => state.hasChosenLocale);
  return hasChosenLocale && !isSignedIn ? <PanelContent /> : null;
}

function PanelContent(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const lastCode = useLastCode();
  const { data: logins = [] } = useQuery({
    queryKey: ["testLogins"],
    queryFn: async () =>
      (await http.get<{ items: TestLogin[] }>(`${getApiUrl()}/dev/logins`)).data.items,
  });
  const signIn = useMutation({
    mutationFn: async ({ phone, mode }: TestLogin) => {
      const response = await http.post<SignInResult>(`${getApiUrl()}/dev/sessions`, { phone });
      await startSession(services, phone, response.data);
      setAppMode(mode);
    },
  });

  return (
    <Column style={[styles.panel, { paddingBottom: insets.bottom + spacing.xs, direction: "ltr" }]}>
      <AppText variant="captionLabel" color="warning" align="center">
        {lastCode ? `Last code: ${lastCode}` : "Test logins"}
      </AppText>
      <Row wrap gap="xs" justify="center">
        {logins.map((login) => (
          <Chip key={login.phone} label={login.label} onPress={() => signIn.mutate(login)} />
        ))}
      </Row>
    </Column>
  );
}

function useLastCode(): string | undefined {
  const { data: code, mutate: fetchCode } = useMutation({
    mutationFn: async ({ phone }: CodeRequestResult) => {
      const response = await http.get<{ code: string }>(`${getApiUrl()}/dev/last-code`, {
        params: { phone },
      });
      return response.data.code;
    },
    // On a phone the keyboard covers the panel.
    onSuccess: (sentCode) => showToast({ kind: "notification", title: "SMS", message: sentCode }),
  });

  useEffect(() => {
    const interceptorId = http.interceptors.response.use((response) => {
      if (response.config.url?.endsWith("/auth/code")) fetchCode(response.data);
      return response;
    });
    return () => http.interceptors.response.eject(interceptorId);
  }, [fetchCode]);

  return code;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.warningTint,
  },
}));
