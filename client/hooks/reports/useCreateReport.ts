import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";

import { createReport, type ReportCreate } from "@/api/generated";
import { INLINE_ERROR_OPTIONS } from "@/api/queryClient";
import { createClientId } from "@/lib/clientId";

/** Every attempt of one mounted form shares a `clientId`, so a retry creates no second report. */
export function useCreateReport(): UseMutationResult<
  unknown,
  Error,
  Omit<ReportCreate, "clientId">
> {
  const [clientId] = useState(createClientId);
  return useMutation({
    ...INLINE_ERROR_OPTIONS,
    mutationFn: (report) => createReport({ body: { ...report, clientId } }),
  });
}
