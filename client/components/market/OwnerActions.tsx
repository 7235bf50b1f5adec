import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingPublic } from "@/api/generated";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Layout";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { useDeleteListing, useMarkListingSold } from "@/hooks/market/useListingMutations";
import { useIsOnline } from "@/hooks/useConnection";
import { showToast } from "@/stores/toast";

export function OwnerFooter({ listing }: { listing: ListingPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const sale = useMarkListingSold(listing.id);
  const canMarkSold = listing.type === "item" && listing.status === "active";

  async function confirmSale(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("market.markSold.title"),
      message: t("market.markSold.message"),
      confirmLabel: t("market.markSold.confirm"),
      variant: "primary",
    });
    if (isConfirmed) sale.mutate();
  }

  return (
    <Row align="stretch">
      <Button
        flex={!canMarkSold}
        variant="outline"
        label={t("common.actions.edit")}
        onPress={() => navigation.navigate("EditListing", { listing })}
      />
      {canMarkSold && (
        <Button
          flex
          label={t("market.markSold.action")}
          disabled={!isOnline}
          isLoading={sale.isPending}
          onPress={confirmSale}
        />
      )}
    </Row>
  );
}

export function DeleteListingButton({ listing }: { listing: ListingPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const deletion = useDeleteListing(listing, handleDeleted);

  function handleDeleted(): void {
    showToast({ kind: "success", message: t("market.delete.done") });
    if (navigation.isFocused()) navigation.goBack();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("market.delete.title"),
      message: t("market.delete.message"),
      confirmLabel: t("market.delete.confirm"),
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <IconButton
      variant="floating"
      icon="trash-outline"
      label={t("common.actions.delete")}
      disabled={!isOnline || deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
