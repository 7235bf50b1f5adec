import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { useIsInputDelayed } from "@/hooks/driver/useIsInputDelayed";
import { useNextStep } from "@/hooks/driver/useJobActions";
import { useIsOnline } from "@/hooks/useConnection";
import { useFormatter } from "@/hooks/useFormatter";
import { ACTIVE_STAGES, type ActiveDriverJob } from "@/lib/driverJob";

export function NextStepButton({ job }: { job: ActiveDriverJob }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const isConnected = useIsOnline();
  const isInputDelayed = useIsInputDelayed();
  const nextStep = useNextStep(job);
  const isLastStep = job.stage === ACTIVE_STAGES[job.type].at(-1);

  if (job.stage === "foodPreparing") {
    const readyAt = job.order?.estimatedReadyAt;
    if (!readyAt) return null;
    return <Notice icon="time" message={t("driver.job.readyAt", { time: formatTime(readyAt) })} />;
  }

  async function confirmCompletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      variant: "primary",
      title: t(`driver.completion.${job.type}.title`),
      message: t(`driver.completion.${job.type}.message`),
      confirmLabel: t("driver.completion.confirm"),
    });
    if (isConfirmed) nextStep.mutate();
  }

  return (
    <>
      {!isConnected && <Notice icon="cloud-offline" message={t("driver.job.offline")} />}
      <Button
        label={t(`driver.stages.${job.stage}.action`)}
        disabled={!isConnected || isInputDelayed}
        isLoading={nextStep.isPending}
        onPress={isLastStep ? confirmCompletion : nextStep.mutate}
      />
    </>
  );
}
