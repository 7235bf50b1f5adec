import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { OrderCreate, Place } from "@/api/generated";
import { CartCard } from "@/components/food/CartCard";
import { CartChangeNotices } from "@/components/food/CartChangeNotices";
import { CheckoutNotice } from "@/components/food/CheckoutNotice";
import { DeliveryDetails } from "@/components/food/DeliveryDetails";
import { OrderTotals } from "@/components/food/OrderTotals";
import { DriverMayCallRow } from "@/components/jobs/DriverMayCallRow";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useProfile } from "@/hooks/account/useProfile";
import { useDeliveryAddress, useOrderQuote } from "@/hooks/food/useCheckout";
import { usePlacePicker } from "@/hooks/places/usePlacePicker";
import { useIsOnline } from "@/hooks/useConnection";
import { useFormatter } from "@/hooks/useFormatter";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { type Cart, estimateTotals, serializeCart } from "@/lib/cart";
import { setDeliveryAddress, startOrderAttempt, useCartStore } from "@/stores/cart";

interface CheckoutFormProps {
  cart: Cart;
  isSubmitting: boolean;
  onSubmit: (request: OrderCreate) => void;
}

export function CheckoutForm({ cart, isSubmitting, onSubmit }: CheckoutFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatRupees, joinParts } = useFormatter();
  const isOnline = useIsOnline();
  const pickPlace = usePlacePicker();
  const [driverMayCall, setDriverMayCall] = useState(useProfile().driverMayCall);
  const address = useDeliveryAddress();
  const quote = useOrderQuote(cart, address);
  const changeCount = useCartStore((state) => state.changes.length);
  const refreshControl = useRefreshControl(quote.refetch);

  const currentQuote = quote.isPlaceholderData ? undefined : quote.data;
  const totals = currentQuote ?? estimateTotals(cart);
  // Only repeating an unconfirmed attempt reveals its outcome, so no quote problem blocks that.
  const hasUnconfirmedAttempt = cart.clientId !== null && !isSubmitting;
  const canSubmit = isOnline && (currentQuote?.problem === null || hasUnconfirmedAttempt);

  async function chooseAddress(): Promise<void> {
    const place = await pickPlace({ titleKey: "food.checkout.address", origin: address });
    if (place) setDeliveryAddress(place);
  }

  function submitOrder(deliveryAddress: Place): void {
    onSubmit({
      ...serializeCart(cart),
      clientId: startOrderAttempt(),
      address: deliveryAddress,
      note: cart.note,
      expectedTotal: totals.total,
      driverMayCall,
    });
  }

  return (
    <ScrollScreen
      // Remounting scrolls to the top, where the notice of a new change appears.
      key={changeCount}
      header={<StackHeader title={t("food.checkout.title")} />}
      refreshControl={refreshControl}
      footer={
        <>
          <CheckoutNotice quote={quote} hasUnconfirmedAttempt={hasUnconfirmedAttempt} />
          {address ? (
            <Button
              label={joinParts(t("food.checkout.placeOrder"), formatRupees(totals.total))}
              disabled={!canSubmit}
              isLoading={isSubmitting}
              onPress={() => submitOrder(address)}
            />
          ) : (
            <Button icon="location" label={t("food.checkout.addAddress")} onPress={chooseAddress} />
          )}
        </>
      }
    >
      <Column gap="lg" style={isSubmitting && styles.locked}>
        <CartChangeNotices />
        <CartCard cart={cart} />
        <DeliveryDetails address={address} note={cart.note} onChooseAddress={chooseAddress} />
        <OrderTotals order={totals} />
        <DriverMayCallRow caller="courier" value={driverMayCall} onChange={setDriverMayCall} />
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: "none" } });
