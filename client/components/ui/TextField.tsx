import type { ReactElement } from "react";
import { type Control, Controller, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Field, type FieldProps } from "@/components/ui/Field";
import { Input, type InputProps } from "@/components/ui/Input";
import { spacing } from "@/constants/theme";

type TextFieldProps = FieldProps & Omit<InputProps, "aria-label">;

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        isInvalid={error !== undefined}
        style={props.multiline && styles.multiline}
        {...props}
      />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  isRequired?: boolean;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  isRequired = false,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      rules={{ required: isRequired && t("common.errors.required") }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...props}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
});
