import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ModeSwitch } from "@/components/account/ModeSwitch";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { useProfile } from "@/hooks/account/useProfile";
import { formatPhone } from "@/lib/format";

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const profile = useProfile();
  const driverRow = profile.roles.includes("driver") ? "driverDetails" : "becomeDriver";
  const vendorRow = profile.roles.includes("vendor") ? "vendorDetails" : "becomeVendor";

  return (
    <ScrollScreen header={<TabHeader title={t("tabs.account")} />}>
      <AppPressable
        accessibilityHint={t("account.profile.title")}
        onPress={() => navigate("EditProfile")}
      >
        <Row gap="lg">
          <Avatar name={profile.name} photoUrl={profile.photoUrl} size={72} />
          <Column flex>
            <AppText variant="title" numberOfLines={2}>
              {profile.name}
            </AppText>
            <AppText color="textSecondary">{formatPhone(profile.phone)}</AppText>
          </Column>
          <Icon name="create-outline" size={22} color="textSecondary" />
        </Row>
      </AppPressable>
      <ModeSwitch />
      <RowGroup>
        <ListRow
          icon="bookmark"
          title={t("places.saved.title")}
          onPress={() => navigate("SavedPlaces")}
        />
        <ListRow
          icon="pricetags"
          title={t("account.myListings")}
          onPress={() => navigate("MyListings")}
        />
        <ListRow
          icon="settings"
          title={t("account.settings.title")}
          onPress={() => navigate("Settings")}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="car"
          title={t(`account.${driverRow}.title`)}
          subtitle={t(`account.${driverRow}.subtitle`)}
          onPress={() => navigate("DriverApplication")}
        />
        <ListRow
          icon="storefront"
          title={t(`account.${vendorRow}.title`)}
          subtitle={t(`account.${vendorRow}.subtitle`)}
          onPress={() => navigate("VendorApplication")}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
