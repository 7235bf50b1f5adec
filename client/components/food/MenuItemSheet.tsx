import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { MenuItemPublic } from "@/api/generated";
import { Button } from "@/components/ui/Button";
import { Photo } from "@/components/ui/Photo";
import { SheetHeading } from "@/components/ui/sheets/SheetHeading";
import { useFormatter } from "@/hooks/useFormatter";

interface MenuItemSheetProps {
  item: MenuItemPublic;
  canAdd: boolean;
  onClose: (isAdded?: boolean) => void;
}

export function MenuItemSheet({ item, canAdd, onClose }: MenuItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatRupees, joinParts } = useFormatter();
  return (
    <>
      {item.photoUrl !== null && (
        <Photo url={item.photoUrl} placeholder="food" style={styles.photo} />
      )}
      <SheetHeading title={item.name} message={item.description} />
      {canAdd ? (
        <Button
          label={joinParts(t("food.cart.add"), formatRupees(item.price))}
          onPress={() => onClose(true)}
        />
      ) : (
        <Button variant="outline" label={t("common.actions.close")} onPress={onClose} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1.6 } });
