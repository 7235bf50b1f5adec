import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ThreadHeaderPublic } from "@/api/generated";
import { IconButton } from "@/components/ui/IconButton";
import { chooseOption } from "@/components/ui/sheets/chooseOption";
import { useBlockPrompt, useSetBlocked } from "@/hooks/chat/useBlocks";
import { useReportPrompt } from "@/hooks/reports/useReportPrompt";

export function ThreadMenuButton({ header }: { header: ThreadHeaderPublic }): ReactElement {
  const { t } = useTranslation();
  const { counterpart, isBlockedByMe } = header;
  const { mutate: setBlocked } = useSetBlocked(counterpart.id);
  const promptForReport = useReportPrompt();
  const confirmBlock = useBlockPrompt(counterpart.id);

  async function openMenu(): Promise<void> {
    const action = await chooseOption<"report" | "block" | "unblock">({
      title: counterpart.name,
      options: [
        { value: "report", title: t("chat.report"), icon: "flag", tone: "warning" },
        isBlockedByMe
          ? { value: "unblock", title: t("chat.block.unblock"), icon: "lock-open" }
          : { value: "block", title: t("chat.block.action"), icon: "ban", tone: "danger" },
      ],
    });
    if (action === "report") await promptForReport({ type: "user", id: counterpart.id });
    if (action === "block") await confirmBlock();
    if (action === "unblock") setBlocked(false);
  }

  return <IconButton icon="ellipsis-horizontal" label={t("chat.options")} onPress={openMenu} />;
}
