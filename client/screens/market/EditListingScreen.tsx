import { type ReactElement, useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ListingUpdate } from "@/api/generated";
import { ListingForm } from "@/components/market/ListingForm";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useUpdateListing } from "@/hooks/market/useListingMutations";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useServices } from "@/hooks/useServices";
import { buildFormValues, listLocalUris } from "@/lib/listingForm";
import type { ScreenProps } from "@/navigation/types";

export function EditListingScreen({ navigation, route }: ScreenProps<"EditListing">): ReactElement {
  const { t } = useTranslation();
  const { listing } = route.params;
  const { photos } = useServices();
  const update = useUpdateListing(listing.id);
  const form = useForm({ defaultValues: buildFormValues(listing) });
  const { getValues } = form;
  useDiscardGuard(form);

  // An edit has no draft, so its local photos are not needed once the screen closes.
  useEffect(
    () => () => {
      for (const uri of listLocalUris(getValues("photos"))) photos.deletePhoto(uri);
    },
    [getValues, photos],
  );

  async function saveListing(body: ListingUpdate): Promise<void> {
    await update.mutateAsync(body);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ListingForm
      form={form}
      header={<StackHeader title={t("market.edit.title")} />}
      submitLabel={t("common.actions.save")}
      offlineMessage={t("market.edit.offline")}
      onSubmit={saveListing}
    />
  );
}
