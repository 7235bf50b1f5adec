import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import {
  approveDriver,
  approveRestaurant,
  cancelOrderAsAdmin,
  cancelRideAsAdmin,
  closeReport,
  completeDeletionRequest,
  type DecisionCreate,
  reinstateUser,
  rejectDriver,
  rejectRestaurant,
  removeListingAsAdmin,
  suspendDriver,
  suspendRestaurant,
  suspendUser,
} from "@/api/generated";
import { invalidateTags } from "@/api/queryClient";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { promptForText } from "@/components/ui/sheets/promptForText";
import { showToast } from "@/stores/toast";

type DecisionRequest = (targetId: string, body: DecisionCreate) => Promise<unknown>;

const REQUESTS_WITHOUT_REASON = {
  approveDriver: (id) => approveDriver({ path: { driver_id: id } }),
  approveRestaurant: (id) => approveRestaurant({ path: { restaurant_id: id } }),
  closeReport: (id) => closeReport({ path: { report_id: id } }),
  reinstateUser: (id) => reinstateUser({ path: { user_id: id } }),
  completeDeletion: (id) => completeDeletionRequest({ path: { user_id: id } }),
} satisfies Record<string, DecisionRequest>;

const REQUESTS_WITH_REASON = {
  rejectDriver: (id, body) => rejectDriver({ path: { driver_id: id }, body }),
  suspendDriver: (id, body) => suspendDriver({ path: { driver_id: id }, body }),
  rejectRestaurant: (id, body) => rejectRestaurant({ path: { restaurant_id: id }, body }),
  suspendRestaurant: (id, body) => suspendRestaurant({ path: { restaurant_id: id }, body }),
  cancelRide: (id, body) => cancelRideAsAdmin({ path: { ride_id: id }, body }),
  cancelOrder: (id, body) => cancelOrderAsAdmin({ path: { order_id: id }, body }),
  removeListing: (id, body) => removeListingAsAdmin({ path: { listing_id: id }, body }),
  suspendUser: (id, body) => suspendUser({ path: { user_id: id }, body }),
} satisfies Record<string, DecisionRequest>;

type DecisionWithReason = keyof typeof REQUESTS_WITH_REASON;
export type Decision = DecisionWithReason | keyof typeof REQUESTS_WITHOUT_REASON;

export function isDestructiveDecision(decision: Decision): boolean {
  return requiresReason(decision) || decision === "completeDeletion";
}

interface DecisionControl {
  /** Asks for a reason or a confirmation, then sends the decision. */
  startDecision: () => Promise<void>;
  isPending: boolean;
}

export function useDecision(decision: Decision, targetId: string, name?: string): DecisionControl {
  const { t } = useTranslation();
  const mutation = useMutation({ mutationFn: submitDecision });

  async function submitDecision(sendRequest: () => Promise<unknown>): Promise<void> {
    // A failure often means that another admin decided first, so it refetches too.
    await sendRequest().finally(() => void invalidateTags("admin", "listings", "restaurants"));
    showToast({ kind: "success", message: t(`admin.decisions.${decision}.done`) });
  }

  async function startDecision(): Promise<void> {
    const label = t(`admin.decisions.${decision}.action`);
    const heading = {
      title: t(`admin.decisions.${decision}.title`, { name }),
      message: t(`admin.decisions.${decision}.message`),
    };
    const variant = isDestructiveDecision(decision) ? "danger" : "primary";

    if (requiresReason(decision)) {
      await promptForText({
        ...heading,
        variant,
        submitLabel: label,
        fieldLabel: t("admin.reason"),
        suggestions: t(`admin.decisions.${decision}.suggestions`).split("\n"),
        onSubmit: (reason) =>
          submitDecision(() => REQUESTS_WITH_REASON[decision](targetId, { reason })),
      });
    } else if (await confirmAction({ ...heading, variant, confirmLabel: label })) {
      mutation.mutate(() => REQUESTS_WITHOUT_REASON[decision](targetId));
    }
  }

  return { startDecision, isPending: mutation.isPending };
}

function requiresReason(decision: Decision): decision is DecisionWithReason {
  return decision in REQUESTS_WITH_REASON;
}
