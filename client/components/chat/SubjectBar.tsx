import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SubjectPublic } from "@/api/generated";
import { SubjectPhoto } from "@/components/chat/SubjectPhoto";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { createThemedStyles } from "@/hooks/useTheme";
import { formatListingPrice } from "@/lib/listings";

export function SubjectBar({ subject }: { subject: SubjectPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { type, id, title, price, listingStatus } = subject;

  function formatDetail(): string {
    if (type !== "listing") {
      const amount = price !== null && formatter.formatRupees(price);
      return formatter.joinParts(t(`chat.subject.${type}`), amount);
    }
    if (listingStatus === "removed") return t("chat.listingRemoved");
    return formatListingPrice(t, formatter, price);
  }

  const content = (
    <Row style={styles.bar}>
      <SubjectPhoto subject={subject} size={48} />
      <Column flex>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={1}>
          {formatDetail()}
        </AppText>
      </Column>
      {listingStatus === "sold" && <Badge label={t("chat.subject.sold")} tone="warning" />}
      {type === "listing" && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Row>
  );
  if (type !== "listing") return content;
  return (
    <AppPressable onPress={() => navigation.navigate("Listing", { listingId: id })}>
      {content}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
