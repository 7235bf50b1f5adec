import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeletionExplanation } from "@/components/privacy/DeletionExplanation";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import {
  useDeletionStatus,
  useRequestDeletion,
  useWithdrawDeletion,
} from "@/hooks/privacy/useDeletionRequest";
import { useIsOnline } from "@/hooks/useConnection";

export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDeletionStatus();
  return (
    <ScrollScreen
      header={<StackHeader title={t("account.settings.deleteData")} />}
      offlineMessage={t("privacy.deletion.offline")}
      footer={query.data && (query.data.request ? <WithdrawButton /> : <RequestButton />)}
    >
      <QueryView query={query}>{(status) => <DeletionExplanation status={status} />}</QueryView>
    </ScrollScreen>
  );
}

function RequestButton(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const request = useRequestDeletion();

  async function confirmRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("privacy.deletion.confirmTitle"),
      message: t("privacy.deletion.confirmMessage"),
      confirmLabel: t("privacy.deletion.confirm"),
    });
    if (isConfirmed) request.mutate();
  }

  return (
    <Button
      variant="danger"
      label={t("privacy.deletion.request")}
      disabled={!isOnline}
      isLoading={request.isPending}
      onPress={confirmRequest}
    />
  );
}

function WithdrawButton(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const withdrawal = useWithdrawDeletion();
  return (
    <Button
      label={t("privacy.deletion.withdraw")}
      disabled={!isOnline}
      isLoading={withdrawal.isPending}
      onPress={withdrawal.mutate}
    />
  );
}
