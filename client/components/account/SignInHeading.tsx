import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Illustration } from "@/components/ui/Illustration";
import { Column } from "@/components/ui/Layout";
import type { IllustrationName } from "@/constants/illustrations";

interface SignInHeadingProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function SignInHeading({ illustration, title, message }: SignInHeadingProps): ReactElement {
  return (
    <Column gap="sm">
      <Illustration name={illustration} size={72} />
      <AppText role="heading" variant="largeTitle">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </Column>
  );
}
