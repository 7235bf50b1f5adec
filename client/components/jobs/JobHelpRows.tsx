import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useBlockedUsers, useBlockPrompt, useSetBlocked } from "@/hooks/chat/useBlocks";
import { useReportPrompt } from "@/hooks/reports/useReportPrompt";
import { useLinks } from "@/hooks/useLinks";
import { useServiceInfo } from "@/hooks/useServiceInfo";

type CounterpartRole = "driver" | "customer";

interface JobHelpRowsProps {
  /** The other party of the job. A deleted account has an empty `name`. */
  counterpart: { id: string; name: string } | null;
  counterpartRole: CounterpartRole;
}

export function JobHelpRows({ counterpart, counterpartRole }: JobHelpRowsProps): ReactElement {
  const { t } = useTranslation();
  const { openDialer } = useLinks();
  const { supportPhone } = useServiceInfo();
  const promptForReport = useReportPrompt();
  const userId = counterpart?.name ? counterpart.id : null;
  return (
    <RowGroup>
      <ListRow
        icon="headset"
        title={t("jobs.help.support")}
        subtitle={t("jobs.help.supportHint")}
        onPress={() => openDialer(supportPhone)}
      />
      {userId && (
        <ListRow
          icon="flag"
          tone="warning"
          title={t(`jobs.help.${counterpartRole}.report`)}
          onPress={() => promptForReport({ type: "user", id: userId })}
        />
      )}
      {userId && <BlockRow userId={userId} counterpartRole={counterpartRole} />}
    </RowGroup>
  );
}

interface BlockRowProps {
  userId: string;
  counterpartRole: CounterpartRole;
}

function BlockRow({ userId, counterpartRole }: BlockRowProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: setBlocked } = useSetBlocked(userId);
  const blockedUsers = useBlockedUsers().data?.pages.flatMap((page) => page.items);
  const confirmBlock = useBlockPrompt(userId);

  if (blockedUsers?.some((user) => user.id === userId)) {
    return (
      <ListRow
        icon="lock-open"
        title={t("chat.block.unblock")}
        subtitle={t("chat.blockedByMe")}
        onPress={() => setBlocked(false)}
      />
    );
  }
  return (
    <ListRow
      icon="ban"
      tone="danger"
      title={t(`jobs.help.${counterpartRole}.block`)}
      onPress={confirmBlock}
    />
  );
}
