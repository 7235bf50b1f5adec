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
import { INLINE_ERROR_OPTIONS, invalidateTags } from "@/api/queryClient";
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

type EndAction = keyof typeof END_REQUESTS;

interface StepVariables {
  step: OrderStep;
  preparationMin?: number;
}

interface OrderActions {
  pendingStep: OrderStep | undefined;
  /** Asks for the input or confirmation that `step` needs, then sends it. */
  runStep: (step: OrderStep) => Promise<void>;
  /** Asks for a reason, then ends the order. */
  endOrder: (action: EndAction) => Promise<boolean>;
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

  const stepMutation = useMutation({
    mutationFn: ({ step, preparationMin }: StepVariables) =>
      step === "accept"
        ? acceptOrder({ path, body: { preparationMin } })
        : STEP_REQUESTS[step]({ path }),
    onSuccess: handleResponse,
    onError: refetchOrders,
  });

  const endMutation = useMutation({
    ...INLINE_ERROR_OPTIONS,
    mutationFn: ({ action, reason }: { action: EndAction; reason: string }) =>
      END_REQUESTS[action]({ path, body: { reason } }),
    onSuccess: handleResponse,
    onError: refetchOrders,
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
      if (preparationMin) stepMutation.mutate({ step, preparationMin });
    } else if (await confirmStep(step)) {
      stepMutation.mutate({ step });
    }
  }

  function endOrder(action: EndAction): Promise<boolean> {
    const reasons = order.status === "on_the_way" ? DELIVERY_REASONS : KITCHEN_REASONS;
    return promptForText({
      title: t(`vendor.${action}.title`, { number: order.number }),
      message: t("vendor.reasons.message"),
      fieldLabel: t("vendor.reasons.label"),
      suggestions: reasons.map((reason) => t(`vendor.reasons.${reason}`)),
      submitLabel: t(`vendor.${action}.confirm`),
      variant: "danger",
      onSubmit: (reason) => endMutation.mutateAsync({ action, reason }),
    });
  }

  return {
    pendingStep: stepMutation.isPending ? stepMutation.variables.step : undefined,
    runStep,
    endOrder,
  };
}

/** A request usually fails because the cached order is stale. */
function refetchOrders(): void {
  void invalidateTags("orders");
}
