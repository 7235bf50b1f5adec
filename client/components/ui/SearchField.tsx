import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/AppPressable";
import { Icon } from "@/components/ui/Icon";
import { Input } from "@/components/ui/Input";
import { MAX_QUERY_LENGTH } from "@/constants/limits";
import { sizes } from "@/constants/theme";

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <AppPressable
      aria-label={t("common.actions.clear")}
      onPress={() => props.onChangeText("")}
      style={styles.clearButton}
    >
      <Icon name="close-circle" color="textSecondary" />
    </AppPressable>
  );
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search" color="textSecondary" />}
      trailing={props.value !== "" && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
