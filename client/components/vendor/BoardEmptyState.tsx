import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StateView } from "@/components/ui/StateView";
import { ApplicationStatus } from "@/components/vendor/ApplicationStatus";
import type { IllustrationName } from "@/constants/illustrations";
import { useIsOnline } from "@/hooks/useConnection";
import { useOwnRestaurant, useSetRestaurantOpen } from "@/hooks/vendor/useOwnRestaurant";
import type { BoardStage } from "@/lib/orderBoard";

const STAGE_ILLUSTRATIONS: Record<BoardStage, IllustrationName> = {
  new: "bell",
  cooking: "cooking",
  ready: "scooter",
};

export function BoardEmptyState({ stage }: { stage: BoardStage }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const restaurant = useOwnRestaurant().data;
  const setOpen = useSetRestaurantOpen();

  if (restaurant?.status === "suspended") return <ApplicationStatus restaurant={restaurant} />;
  if (stage === "new" && restaurant?.isOpen === false) {
    return (
      <StateView
        illustration="food"
        title={t("vendor.board.closedTitle")}
        message={t("vendor.board.closedMessage")}
        action={{
          label: t("vendor.board.openNow"),
          disabled: !isOnline,
          isLoading: setOpen.isPending,
          onPress: () => setOpen.mutate(true),
        }}
      />
    );
  }
  return (
    <StateView
      illustration={STAGE_ILLUSTRATIONS[stage]}
      title={t(`vendor.stages.${stage}.emptyTitle`)}
      message={t(`vendor.stages.${stage}.emptyMessage`)}
    />
  );
}
