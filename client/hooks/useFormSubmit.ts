import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { getErrorBody, getErrorMessage } from "@/api/errors";
import { showToast } from "@/stores/toast";

/**
 * Returns the press handler of a form's submit button. The server owns the input rules: its field
 * errors appear under the fields of the same name, and any other error in a toast.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: (values: Values) => Promise<unknown>,
): () => void {
  function showError(error: unknown): void {
    const fieldErrors = Object.entries(getErrorBody(error)?.fieldErrors ?? {}).filter(
      ([name]) => name in form.getValues(),
    );
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) showToast({ kind: "error", message: getErrorMessage(error) });
  }

  return () => void form.handleSubmit((values) => submitValues(values).catch(showError))();
}
