import { Button } from "@/components/ui/Button";
import { SheetHeading } from "@/components/ui/sheets/SheetHeading";
import { i18n } from "@/locales/i18n";
import { openSheet } from "@/stores/sheet";

interface Confirmation {
  title: string;
  /** The consequence of the action. */
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  variant?: "danger" | "primary";
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  dismissLabel = i18n.t("common.actions.notNow"),
  variant = "danger",
}: Confirmation): Promise<boolean> {
  const isConfirmed = await openSheet<boolean>((close) => (
    <>
      <SheetHeading title={title} message={message} />
      <Button variant={variant} label={confirmLabel} onPress={() => close(true)} />
      <Button variant="outline" label={dismissLabel} onPress={close} />
    </>
  ));
  return isConfirmed ?? false;
}
