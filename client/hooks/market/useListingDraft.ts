import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { getErrorBody } from "@/api/errors";
import {
  createListing,
  type ListingPublic,
  type ListingUpdate,
  updateListing,
} from "@/api/generated";
import { useStoreListing } from "@/hooks/market/useListingMutations";
import { useServices } from "@/hooks/useServices";
import { createClientId } from "@/lib/clientId";
import { EMPTY_FORM_VALUES, type ListingFormValues, listLocalUris } from "@/lib/listingForm";
import { useBrowseLocationStore } from "@/stores/browseLocation";
import { clearListingDraft, useListingDraftStore } from "@/stores/listingDraft";

interface ListingDraft {
  form: UseFormReturn<ListingFormValues>;
  hasDraft: boolean;
  postDraft: (body: ListingUpdate) => Promise<ListingPublic>;
  discardDraft: () => void;
}

/** The form of a new listing. It starts from the stored draft and stores every change. */
export function useListingDraft(): ListingDraft {
  const { photos } = useServices();
  const storeListing = useStoreListing();
  const hasDraft = useListingDraftStore((state) => state.values !== null);
  const form = useForm({
    defaultValues: useListingDraftStore.getState().values ?? buildInitialValues(),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          // `name` is absent when the form reports a reset, which must not create a draft.
          if (name) useListingDraftStore.setState({ values });
        },
      }),
    [form],
  );

  function deleteDraft(): void {
    for (const uri of listLocalUris(form.getValues("photos"))) photos.deletePhoto(uri);
    clearListingDraft();
  }

  async function postDraft(body: ListingUpdate): Promise<ListingPublic> {
    const listing = await sendListing(body).catch((error: unknown) => {
      if (getErrorBody(error)?.code !== "listing_removed") throw error;
      // The listing of an earlier attempt has been removed, so its `clientId` is unusable.
      useListingDraftStore.setState({ clientId: null });
      return sendListing(body);
    });
    storeListing(listing);
    deleteDraft();
    return listing;
  }

  function discardDraft(): void {
    deleteDraft();
    form.reset(buildInitialValues());
  }

  return { form, hasDraft, postDraft, discardDraft };
}

function buildInitialValues(): ListingFormValues {
  return { ...EMPTY_FORM_VALUES, location: useBrowseLocationStore.getState().place };
}

async function sendListing(body: ListingUpdate): Promise<ListingPublic> {
  const previousClientId = useListingDraftStore.getState().clientId;
  const clientId = previousClientId ?? createClientId();
  useListingDraftStore.setState({ clientId });

  const { data: listing } = await createListing({ body: { ...body, clientId } });
  if (previousClientId === null) return listing;
  // If an earlier attempt lost only its response, `listing` lacks the changes made since then.
  const response = await updateListing({ path: { listing_id: listing.id }, body });
  return response.data;
}
