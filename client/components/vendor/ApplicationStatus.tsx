import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { OwnRestaurantPublic } from "@/api/generated";
import { ApplicationStatusView } from "@/components/applications/ApplicationStatusView";

export function ApplicationStatus({
  restaurant,
}: {
  restaurant: OwnRestaurantPublic;
}): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ApplicationStatusView
      applicantRole="vendor"
      application={restaurant}
      pendingAction={{ onPress: () => navigate("ApplicantMenu") }}
      onReapply={() => navigate("EditRestaurant", { restaurant })}
    />
  );
}
