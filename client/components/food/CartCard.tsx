import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { QuantityStepper } from "@/components/food/QuantityStepper";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { Photo } from "@/components/ui/Photo";
import { radii, spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import type { Cart } from "@/lib/cart";
import { setCartQuantity } from "@/stores/cart";

export function CartCard({ cart }: { cart: Cart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRupees } = useFormatter();

  function openMenu(): void {
    navigation.dispatch(StackActions.popTo("Menu", { restaurantId: cart.restaurant.id }));
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        {cart.restaurant.name}
      </AppText>
      {cart.lines.map((line) => (
        <Row key={line.itemId} align="flex-start">
          <Photo url={line.photoUrl} placeholder="food" style={styles.photo} />
          <Row wrap gap="xs" style={styles.line}>
            <Column style={styles.lineText}>
              <AppText variant="label">{line.name}</AppText>
              <AppText variant="small" color="textSecondary">
                {t("food.checkout.unitPrice", { amount: formatRupees(line.price) })}
              </AppText>
            </Column>
            <View style={styles.stepper}>
              <QuantityStepper
                name={line.name}
                quantity={line.qty}
                onChange={(quantity) => setCartQuantity(line.itemId, quantity)}
              />
            </View>
          </Row>
        </Row>
      ))}
      <Button
        variant="link"
        size="compact"
        icon="add"
        label={t("food.checkout.addMore")}
        onPress={openMenu}
        style={styles.addButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  // The stepper wraps under a long name.
  line: { flex: 1, alignSelf: "center" },
  lineText: { maxWidth: "100%" },
  stepper: { marginStart: "auto" },
  photo: { width: 56, height: 56, borderRadius: radii.field },
  addButton: { alignSelf: "flex-start", marginTop: -spacing.sm },
});
