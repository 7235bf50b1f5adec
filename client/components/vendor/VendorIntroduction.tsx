import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { StateView } from "@/components/ui/StateView";

const BENEFITS = [
  { name: "menu", icon: "restaurant" },
  { name: "delivery", icon: "bicycle" },
  { name: "cash", icon: "cash" },
] as const;

export function VendorIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StateView
        illustration="cooking"
        title={t("vendor.introduction.title")}
        message={t("vendor.introduction.message")}
      />
      <RowGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`vendor.introduction.${name}.title`)}
            subtitle={t(`vendor.introduction.${name}.subtitle`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
