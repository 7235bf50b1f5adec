import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Circle } from "@/components/ui/Circle";
import { Illustration } from "@/components/ui/Illustration";
import { Column } from "@/components/ui/Layout";
import type { IllustrationName } from "@/constants/illustrations";
import { spacing } from "@/constants/theme";

interface StateViewProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** The layout of every empty, error and permission state. */
export function StateView({ illustration, title, message, action }: StateViewProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <Circle size={128} color="primaryTint">
        <Illustration name={illustration} size={76} />
      </Circle>
      <Column gap="sm">
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
