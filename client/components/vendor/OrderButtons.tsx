import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OrderPublic } from "@/api/generated";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { useIsOnline } from "@/hooks/useConnection";
import { type OrderStep, useOrderActions } from "@/hooks/vendor/useOrderActions";

export interface OrderButtonsProps {
  order: OrderPublic;
  /** Receives the order after each change that this user makes. */
  onUpdated: (order: OrderPublic) => void;
}

export function OrderButtons({ order, onUpdated }: OrderButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  const { pendingStep, runStep, endOrder } = useOrderActions(order, onUpdated);
  const disabled = !useIsOnline() || pendingStep !== undefined;
  const { status, isVendorDelivery } = order;
  const canSelfDeliver = !isVendorDelivery && !order.courier;

  function getStepProps(step: OrderStep): ButtonProps {
    return {
      label: t(`vendor.steps.${step}`),
      disabled,
      isLoading: pendingStep === step,
      onPress: () => runStep(step),
    };
  }

  if (status === "on_the_way" && !isVendorDelivery) return null;
  if (status === "placed") {
    return (
      <Row gap="sm">
        <Button
          variant="dangerOutline"
          label={t("vendor.reject.action")}
          disabled={disabled}
          onPress={() => endOrder("reject")}
        />
        <Button flex {...getStepProps("accept")} />
      </Row>
    );
  }
  return (
    <Column gap="xs">
      {status === "accepted" && (
        <Row gap="sm">
          <Button variant="outline" {...getStepProps("markReady")} />
          <Button flex {...getStepProps("startPreparing")} />
        </Row>
      )}
      {status === "preparing" && <Button {...getStepProps("markReady")} />}
      {status === "ready" && isVendorDelivery && <Button {...getStepProps("pickUp")} />}
      {status === "on_the_way" && <Button {...getStepProps("deliver")} />}
      <Row wrap gap="xs" justify={canSelfDeliver ? "space-between" : "center"}>
        <Button
          variant="dangerLink"
          size="compact"
          label={t("vendor.cancel.confirm")}
          disabled={disabled}
          onPress={() => endOrder("cancel")}
        />
        {canSelfDeliver && (
          <Button variant="link" size="compact" {...getStepProps("selfDeliver")} />
        )}
      </Row>
    </Column>
  );
}
