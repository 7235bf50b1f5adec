import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { AdminDriverPublic } from "@/api/generated";
import { ReviewActions, ReviewNotice } from "@/components/admin/ApplicationReview";
import { ContactRow } from "@/components/admin/ContactRow";
import { DetailScreen } from "@/components/admin/DetailScreen";
import { Plate } from "@/components/jobs/Plate";
import { AppPressable } from "@/components/ui/AppPressable";
import { Illustration } from "@/components/ui/Illustration";
import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Photo } from "@/components/ui/Photo";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useAdminDriver } from "@/hooks/admin/useReviewQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { formatNumber } from "@/lib/format";
import { isolateLeftToRight } from "@/lib/textDirection";
import type { ScreenProps } from "@/navigation/types";

export function AdminDriverScreen({ navigation, route }: ScreenProps<"AdminDriver">): ReactElement {
  const { t } = useTranslation();
  const query = useAdminDriver(route.params.driverId);
  return (
    <DetailScreen
      title={t("admin.roles.driver")}
      query={query}
      renderFooter={({ userId, name, status }) =>
        status !== "rejected" && (
          <ReviewActions subject="Driver" status={status} targetId={userId} name={name} />
        )
      }
    >
      {(driver) => (
        <>
          <ReviewNotice application={driver} />
          <DriverRows driver={driver} />
          <Column gap="md">
            <SectionHeader title={t("admin.drivers.licence")} />
            <AppPressable
              aria-label={t("admin.drivers.openLicence")}
              onPress={() =>
                navigation.navigate("PhotoViewer", { urls: [driver.licencePhoto.url] })
              }
            >
              <Photo
                url={driver.licencePhoto.url}
                placeholder="clipboard"
                contentFit="contain"
                style={styles.licence}
              />
            </AppPressable>
          </Column>
        </>
      )}
    </DetailScreen>
  );
}

function DriverRows({ driver }: { driver: AdminDriverPublic }): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  return (
    <RowGroup>
      <ContactRow contact={{ ...driver, id: driver.userId }} />
      <ListRow
        icon="id-card"
        title={isolateLeftToRight(driver.cnic)}
        subtitle={t("admin.drivers.cnic")}
      />
      <ListRow
        leading={<Illustration name={driver.vehicleType} size={40} />}
        title={driver.vehicleModel}
        subtitle={joinParts(t(`jobs.vehicles.${driver.vehicleType}`), driver.vehicleColor)}
        trailing={<Plate plate={driver.plate} />}
      />
      {driver.rating !== null && (
        <ListRow
          icon="star"
          title={formatNumber(driver.rating)}
          subtitle={t("admin.drivers.ratings", { count: driver.ratingCount })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ licence: { aspectRatio: 1.6 } });
