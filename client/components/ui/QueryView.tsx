import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { checkServerReachable } from "@/api/connection";
import { getErrorMessage } from "@/api/errors";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { useIsOnline } from "@/hooks/useConnection";

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
  skeleton?: ReactElement;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <RowsSkeleton />,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryLabel = t("common.actions.retry");

  if (!isOnline) {
    return (
      <StateView
        illustration="antenna"
        title={t("common.offline.title")}
        message={t("common.offline.message")}
        action={{ label: retryLabel, icon: "refresh", onPress: checkServerReachable }}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <StateView
      illustration="construction"
      title={t("common.errors.loadFailed")}
      message={getErrorMessage(query.error)}
      action={{ label: retryLabel, icon: "refresh", onPress: query.refetch }}
    />
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh, or else its fallback. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return children(query.data);
}
