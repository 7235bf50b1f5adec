import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardsSkeleton } from "@/components/admin/CardsSkeleton";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useRefreshControl } from "@/hooks/useRefreshControl";

interface DetailScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  renderFooter?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** A back-office screen that shows one record, with its decisions in the footer. */
export function DetailScreen<Data>({
  title,
  query,
  renderFooter,
  children,
}: DetailScreenProps<Data>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      offlineMessage={t("admin.offline")}
      refreshControl={useRefreshControl(query.refetch)}
      footer={query.data !== undefined && renderFooter?.(query.data)}
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {children}
      </QueryView>
    </ScrollScreen>
  );
}
