import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { SheetHeading } from "@/components/ui/sheets/SheetHeading";
import { OptionChips } from "@/components/vendor/OptionChips";
import { useFormatter } from "@/hooks/useFormatter";
import { openSheet } from "@/stores/sheet";

const DEFAULT_PREPARATION_MIN = 20;
const PREPARATION_OPTIONS_MIN = [10, 15, 20, 30, 45, 60, 90];

/** Resolves to the minutes that the kitchen needs, or to undefined if the sheet is dismissed. */
export function choosePreparationTime(): Promise<number | undefined> {
  return openSheet<number>((close) => <PreparationTimeForm onSubmit={close} />);
}

function PreparationTimeForm({ onSubmit }: { onSubmit: (minutes: number) => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [minutes, setMinutes] = useState(DEFAULT_PREPARATION_MIN);
  return (
    <>
      <SheetHeading title={t("vendor.accept.title")} message={t("vendor.accept.message")} />
      <OptionChips
        options={PREPARATION_OPTIONS_MIN}
        value={minutes}
        onChange={setMinutes}
        formatLabel={formatDuration}
      />
      <Button label={t("vendor.accept.confirm")} onPress={() => onSubmit(minutes)} />
    </>
  );
}
