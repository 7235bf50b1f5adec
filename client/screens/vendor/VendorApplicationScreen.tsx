import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { invalidateTags } from "@/api/queryClient";
import { ApplicationIntroduction } from "@/components/applications/ApplicationIntroduction";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { ApplicationStatus } from "@/components/vendor/ApplicationStatus";
import { RestaurantSummaryCard } from "@/components/vendor/RestaurantSummaryCard";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useOwnRestaurant } from "@/hooks/vendor/useOwnRestaurant";
import type { ScreenProps } from "@/navigation/types";

export function VendorApplicationScreen({
  navigation,
}: ScreenProps<"VendorApplication">): ReactElement {
  const { t } = useTranslation();
  const query = useOwnRestaurant();
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), invalidateTags("profile")]),
  );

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
            <ApplicationIntroduction applicantRole="vendor" />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
