import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { useIsOnline } from "@/hooks/useConnection";
import { useDeleteMenuItem } from "@/hooks/vendor/useOwnMenu";

interface DeleteMenuItemButtonProps {
  itemId: string;
  onDeleted: () => void;
}

export function DeleteMenuItemButton({
  itemId,
  onDeleted,
}: DeleteMenuItemButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deletion = useDeleteMenuItem();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("vendor.item.deleteTitle"),
      message: t("vendor.item.deleteMessage"),
      confirmLabel: t("common.actions.delete"),
    });
    if (isConfirmed) deletion.mutate(itemId, { onSuccess: onDeleted });
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t("vendor.item.delete")}
      disabled={!isOnline || deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
