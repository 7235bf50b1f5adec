import { useTranslation } from "react-i18next";

import type { ContactPublic } from "@/api/generated";

/** Returns a function that names any account: a deleted or newly registered one has no name. */
export function useContactName(): (contact: Pick<ContactPublic, "name" | "phone">) => string {
  const { t } = useTranslation();
  return ({ name, phone }) => name || t(phone ? "admin.people.unnamed" : "common.deletedUser");
}
