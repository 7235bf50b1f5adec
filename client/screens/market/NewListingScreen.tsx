import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingUpdate } from "@/api/generated";
import { ListingForm } from "@/components/market/ListingForm";
import { IconButton } from "@/components/ui/IconButton";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { useListingDraft } from "@/hooks/market/useListingDraft";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/toast";

export function NewListingScreen({ navigation }: ScreenProps<"NewListing">): ReactElement {
  const { t } = useTranslation();
  const { attention } = useServices();
  const { form, hasDraft, postDraft, discardDraft } = useListingDraft();

  async function postListing(body: ListingUpdate): Promise<void> {
    const listing = await postDraft(body);
    attention.playSuccessHaptic();
    showToast({ kind: "success", message: t("market.new.done") });
    if (navigation.isFocused()) navigation.replace("Listing", { listingId: listing.id });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("market.draft.title"),
      message: t("market.draft.message"),
      confirmLabel: t("common.discard.confirm"),
      dismissLabel: t("common.discard.dismiss"),
    });
    if (isConfirmed) discardDraft();
  }

  const discardButton = (
    <IconButton
      icon="trash-outline"
      label={t("market.draft.discard")}
      disabled={form.formState.isSubmitting}
      onPress={confirmDiscard}
    />
  );

  return (
    <ListingForm
      form={form}
      header={<StackHeader title={t("market.new.title")} action={hasDraft && discardButton} />}
      submitLabel={t("market.new.submit")}
      offlineMessage={t("market.new.offline")}
      onSubmit={postListing}
    />
  );
}
