import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormErrorSummary } from "@/components/ui/FormErrorSummary";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { RestaurantFields } from "@/components/vendor/RestaurantFields";
import { SaveButton } from "@/components/vendor/SaveButton";
import { useProfile } from "@/hooks/account/useProfile";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { saveRestaurant, sendRestaurantApplication } from "@/hooks/vendor/useOwnRestaurant";
import {
  buildApplicationValues,
  buildRestaurantUpdate,
  buildRestaurantValues,
} from "@/lib/restaurantForm";
import type { ScreenProps } from "@/navigation/types";

/** Submits an application if the user has no restaurant or a rejected one, and else saves edits. */
export function EditRestaurantScreen({
  navigation,
  route,
}: ScreenProps<"EditRestaurant">): ReactElement {
  const { t } = useTranslation();
  const { phone } = useProfile();
  const { restaurant } = route.params;
  const isApplication = !restaurant || restaurant.status === "rejected";
  const form = useForm({
    defaultValues: restaurant ? buildRestaurantValues(restaurant) : buildApplicationValues(phone),
  });
  const { errors, isSubmitting } = form.formState;
  useDiscardGuard(form);

  const submitForm = useFormSubmit(form, async (values) => {
    const body = buildRestaurantUpdate(values);
    await (isApplication ? sendRestaurantApplication(body) : saveRestaurant(body));
    navigation.goBack();
  });

  return (
    <ScrollScreen
      header={<StackHeader title={t("vendor.restaurant.details")} />}
      footer={
        <>
          <FormErrorSummary errors={errors} />
          <SaveButton
            label={t(isApplication ? "vendor.application.submit" : "common.actions.save")}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <RestaurantFields control={form.control} photoUrl={restaurant?.photoUrl} />
    </ScrollScreen>
  );
}
