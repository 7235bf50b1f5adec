import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Place } from "@/api/generated";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { promptForText } from "@/components/ui/sheets/promptForText";
import { useSavedPlaces } from "@/hooks/places/useSavedPlaces";
import { getSavedPlaceName } from "@/lib/places";
import { setCartNote, setDeliveryAddress } from "@/stores/cart";

interface DeliveryDetailsProps {
  address: Place | undefined;
  note: string;
  onChooseAddress: () => void;
}

export function DeliveryDetails({
  address,
  note,
  onChooseAddress,
}: DeliveryDetailsProps): ReactElement {
  const { t } = useTranslation();
  const savedPlace = useSavedPlaces().data?.find(
    ({ place }) => place.lat === address?.lat && place.lng === address.lng,
  );

  function editLandmark(place: Place): void {
    void promptForText({
      title: place.label,
      message: t("food.checkout.landmarkHint"),
      fieldLabel: t("places.landmark"),
      submitLabel: t("common.actions.save"),
      initialText: place.note,
      isOptional: true,
      onSubmit: (landmark) => setDeliveryAddress({ ...place, note: landmark }),
    });
  }

  function editNote(): void {
    void promptForText({
      title: t("food.checkout.noteHint"),
      fieldLabel: t("food.checkout.note"),
      submitLabel: t("common.actions.save"),
      suggestions: [t("food.checkout.lessSpicy"), t("food.checkout.extraChutney")],
      initialText: note,
      isOptional: true,
      onSubmit: setCartNote,
    });
  }

  return (
    <RowGroup>
      <ListRow
        icon="location"
        title={savedPlace ? getSavedPlaceName(t, savedPlace) : t("food.checkout.address")}
        subtitle={address?.label ?? t("food.checkout.addressHint")}
        onPress={onChooseAddress}
      />
      {address && (
        <ListRow
          icon="flag"
          title={t("places.landmark")}
          subtitle={address.note || t("food.checkout.landmarkHint")}
          onPress={() => editLandmark(address)}
        />
      )}
      <ListRow
        icon="create"
        title={t("food.checkout.note")}
        subtitle={note || t("food.checkout.noteHint")}
        onPress={editNote}
      />
      <ListRow icon="cash" title={t("food.checkout.cash")} subtitle={t("food.checkout.cashHint")} />
    </RowGroup>
  );
}
