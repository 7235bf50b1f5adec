import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ContactPublic } from "@/api/generated";
import { CallButton } from "@/components/jobs/CallButton";
import { Avatar } from "@/components/ui/Avatar";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { useFormatter } from "@/hooks/useFormatter";
import { getContactName } from "@/lib/backOffice";
import { formatPhone } from "@/lib/format";

interface ContactRowProps {
  contact: Pick<ContactPublic, "id" | "name" | "phone"> & Partial<ContactPublic>;
  /** The user's role in the displayed record, such as "Driver". */
  caption?: string;
}

/** A user, with a link to their account and a button that calls them. */
export function ContactRow({ contact, caption }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { joinParts } = useFormatter();
  const name = getContactName(t, contact);
  const status = contact.isSuspended ? joinParts(caption, t("admin.statuses.suspended")) : caption;
  const subtitleLines = [status, contact.phone && formatPhone(contact.phone)].filter(Boolean);
  return (
    <Row gap="sm">
      <Column flex>
        <ListRow
          leading={<Avatar name={contact.name} photoUrl={contact.photoUrl} size={40} />}
          title={name}
          subtitle={subtitleLines.join("\n")}
          hasChevron={false}
          onPress={() => navigate("AdminUser", { userId: contact.id })}
        />
      </Column>
      <CallButton label={t("admin.call", { name })} phone={contact.phone} />
    </Row>
  );
}

export function RestaurantPhoneRow({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="storefront"
      title={name}
      subtitle={formatPhone(phone)}
      trailing={<CallButton label={t("admin.call", { name })} phone={phone} />}
    />
  );
}
