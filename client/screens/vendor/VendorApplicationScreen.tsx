import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { invalidateTags } from "@/api/queryClient";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { ApplicationStatus } from "@/components/vendor/ApplicationStatus";
import { RestaurantSummaryCard } from "@/components/vendor/RestaurantSummaryCard";
import { VendorIntroduction } from "@/components/vendor/VendorIntroduction";
import { useProfile } from "@/hooks/account/useProfile";
import { useOnScreenTarget } from "@/hooks/notifications/useOnScreenTarget";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useOwnRestaurant } from "@/hooks/vendor/useOwnRestaurant";
import type { ScreenProps } from "@/navigation/types";

export function VendorApplicationScreen({
  navigation,
}: ScreenProps<"VendorApplication">): ReactElement {
  const { t } = useTranslation();
  const { roles } = useProfile();
  const query = useOwnRestaurant();
  const refreshControl = useRefreshControl(query.refetch);
  const isProfileStale = query.data?.status === "approved" && !roles.includes("vendor");

  useOnScreenTarget("vendor_application");
  useEffect(() => {
    if (isProfileStale) void invalidateTags("profile");
  }, [isProfileStale]);

  return (
    <ScrollScreen
      header={<StackHeader title={t("vendor.application.title")} />}
      refreshControl={refreshControl}
      footer={
        query.data === null && (
          <Button
            label={t("vendor.introduction.start")}
            onPress={() => navigation.navigate("EditRestaurant", {})}
          />
        )
      }
    >
      <QueryView query={query}>
        {(restaurant) =>
          restaurant ? (
            <>
              <ApplicationStatus restaurant={restaurant} />
              <RestaurantSummaryCard restaurant={restaurant} />
            </>
          ) : (
            <VendorIntroduction />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
