import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ContactRow, RestaurantPhoneRow } from "@/components/admin/ContactRow";
import { DecisionButton } from "@/components/admin/DecisionButton";
import { DetailScreen } from "@/components/admin/DetailScreen";
import { JobDetails } from "@/components/admin/JobDetails";
import { describeOrderEnd } from "@/components/food/describeOrderEnd";
import { OrderLines } from "@/components/food/OrderLines";
import { OrderTotals } from "@/components/food/OrderTotals";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Notice } from "@/components/ui/Notice";
import { useAdminOrder } from "@/hooks/admin/useLiveQueries";
import type { ScreenProps } from "@/navigation/types";

export function AdminOrderScreen({ route }: ScreenProps<"AdminOrder">): ReactElement {
  const { t } = useTranslation();
  const query = useAdminOrder(route.params.orderId);
  return (
    <DetailScreen
      title={t("admin.jobs.orderNumber", { number: query.data?.number ?? "" })}
      query={query}
      renderFooter={({ id, endedAt }) =>
        !endedAt && <DecisionButton decision="cancelOrder" targetId={id} />
      }
    >
      {(order) => (
        <>
          <JobDetails
            job={order}
            driverCaption={t("admin.jobs.courier")}
            endMessage={describeOrderEnd(t, order)}
          >
            {order.restaurantPhone !== "" && (
              <RestaurantPhoneRow name={order.restaurantName} phone={order.restaurantPhone} />
            )}
            <ContactRow contact={order.vendor} caption={t("admin.roles.vendor")} />
          </JobDetails>
          <Card>
            <OrderLines lines={order.lines} />
            {order.note ? <Notice icon="create" message={order.note} /> : null}
            <Divider />
            <OrderTotals order={order} />
          </Card>
        </>
      )}
    </DetailScreen>
  );
}
