import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorBody, getErrorMessage } from "@/api/errors";
import { CODE_LENGTH, CodeInput } from "@/components/account/CodeInput";
import { SignInHeading } from "@/components/account/SignInHeading";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { type SentCode, useResendCode, useVerifyCode } from "@/hooks/account/useSignIn";
import { useSecondsUntil } from "@/hooks/useServerClock";
import { formatPhone } from "@/lib/format";
import type { ScreenProps } from "@/navigation/types";

const ERRORS_THAT_NEED_A_NEW_CODE = ["code_attempt_limit", "code_expired"];

export function CodeScreen({ navigation, route }: ScreenProps<"Code">): ReactElement {
  const { t } = useTranslation();
  const { phone, resendAt } = route.params;
  const [code, setCode] = useState("");
  const verification = useVerifyCode(phone);
  const resend = useResendCode(phone);
  const secondsUntilResend = useSecondsUntil(resendAt);
  const needsNewCode = ERRORS_THAT_NEED_A_NEW_CODE.includes(
    getErrorBody(verification.error)?.code ?? "",
  );

  function verifyCode(enteredCode: string): void {
    verification.mutate(enteredCode, {
      onError: (error) => {
        if (getErrorBody(error)?.code.startsWith("code_")) setCode("");
      },
    });
  }

  function handleCodeChange(newCode: string): void {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verifyCode(newCode);
  }

  function handleCodeResent(sentCode: SentCode): void {
    navigation.setParams(sentCode);
    verification.reset();
    setCode("");
  }

  return (
    <ScrollScreen
      header={<StackHeader />}
      footer={
        <Button
          label={t("auth.code.submit")}
          disabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <Column gap="xs">
        <SignInHeading
          illustration="phone"
          title={t("auth.code.title")}
          message={t("auth.code.message")}
        />
        <AppText variant="label">{formatPhone(phone)}</AppText>
      </Column>
      <CodeInput
        label={t("auth.code.label")}
        code={code}
        isInvalid={verification.isError && code === ""}
        isDisabled={needsNewCode}
        onChange={handleCodeChange}
      />
      {verification.error && <Notice tone="danger" message={getErrorMessage(verification.error)} />}
      <Row wrap gap="sm" justify="space-between">
        {secondsUntilResend > 0 ? (
          <Row gap="sm">
            <Icon name="time-outline" size={18} color="textSecondary" />
            <AppText variant="small" color="textSecondary">
              {t("auth.code.resendIn", { seconds: secondsUntilResend })}
            </AppText>
          </Row>
        ) : (
          <Button
            variant="link"
            size="compact"
            icon="refresh"
            label={t("auth.code.resend")}
            isLoading={resend.isPending}
            onPress={() => resend.mutate(undefined, { onSuccess: handleCodeResent })}
          />
        )}
        <Button
          variant="link"
          size="compact"
          label={t("auth.code.changeNumber")}
          onPress={navigation.goBack}
        />
      </Row>
    </ScrollScreen>
  );
}
