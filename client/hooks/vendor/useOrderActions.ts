import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import {
  acceptOrder,
  cancelOrder,
  deliverOrder,
  markOrderReady,
  type OrderPublic,
  pickUpOrder,
  rejectOrder,
  selfDeliverOrder,
  startPreparingOrder,
} from "@/api/generated";
import { invalidateTags } from "@/api/queryClient";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { promptForText } from "@/components/ui/sheets/promptForText";
import { choosePreparationTime } from "@/components/vendor/choosePreparationTime";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { storeVendorOrder } from "@/hooks/vendor/useVendorOrders";

const STEP_REQUESTS = {
  startPreparing: startPreparingOrder,
  markReady: markOrderReady,
  selfDeliver: selfDeliverOrder,
  pickUp: pickUpOrder,
  deliver: deliverOrder,
};
const END_REQUESTS = { reject: rejectOrder, cancel: cancelOrder };
const KITCHEN_REASONS = ["soldOut", "tooBusy", "closing"] as const;
const DELIVERY_REASONS = ["customerAbsent", "wrongAddress", "breakdown"] as const;

export type OrderStep = "accept" | keyof typeof STEP_REQUESTS;

interface StepVariables {
  step: OrderStep;
  preparationMin?: number;
}

interface OrderActions {
  pendingStep: OrderStep | undefined;
  /** Asks for the input or confirmation that `step` needs, then sends it. */
  runStep: (step: OrderStep) => Promise<void>;
  /** Asks for a reason, then ends the order. */
  endOrder: (action: keyof typeof END_REQUESTS) => Promise<boolean>;
}

export function useOrderActions(
  order: OrderPublic,
  onUpdated: (order: OrderPublic) => void,
): OrderActions {
  const { t } = useTranslation();
  const { formatRupees } = useFormatter();
  const { attention } = useServices();
  const path = { order_id: order.id };

  function handleResponse({ data }: { data: OrderPublic }): void {
    attention.playSuccessHaptic();
    storeVendorOrder(data);
    onUpdated(data);
  }

  const mutation = useMutation({
    mutationFn: ({ step, preparationMin }: StepVariables) =>
      step === "accept"
        ? acceptOrder({ path, body: { preparationMin } })
        : STEP_REQUESTS[step]({ path }),
    onSuccess: handleResponse,
    // The usual cause is a change to the order that the board has missed.
    onError: () => void invalidateTags("orders"),
  });

  async function confirmStep(step: OrderStep): Promise<boolean> {
    if (step !== "selfDeliver" && step !== "deliver") return true;
    const values = { total: formatRupees(order.total), fee: formatRupees(order.deliveryFee) };
    return confirmAction({
      title: t(`vendor.${step}.title`, values),
      message: t(`vendor.${step}.message`, values),
      confirmLabel: t(`vendor.${step}.confirm`),
      variant: "primary",
    });
  }

  async function runStep(step: OrderStep): Promise<void> {
    if (step === "accept") {
      const preparationMin = await choosePreparationTime();
      if (preparationMin) mutation.mutate({ step, preparationMin });
    } else if (await confirmStep(step)) {
      mutation.mutate({ step });
    }
  }

  function endOrder(action: keyof typeof END_REQUESTS): Promise<boolean> {
    const reasons = order.status === "on_the_way" ? DELIVERY_REASONS : KITCHEN_REASONS;
    return promptForText({
      title: t(`vendor.${action}.title`, { number: order.number }),
      message: t("vendor.reasons.message"),
      fieldLabel: t("vendor.reasons.label"),
      suggestions: reasons.map((reason) => t(`vendor.reasons.${reason}`)),
      submitLabel: t(`vendor.${action}.confirm`),
      variant: "danger",
      onSubmit: async (reason) =>
        handleResponse(await END_REQUESTS[action]({ path, body: { reason } })),
    });
  }

  return {
    pendingStep: mutation.isPending ? mutation.variables.step : undefined,
    runStep,
    endOrder,
  };
}
