import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { requestCode, verifyCode } from "@/api/generated";
import { INLINE_ERROR_OPTIONS } from "@/api/queryClient";
import { getServerTime } from "@/api/serverTime";
import { signOut, startSession } from "@/api/session";
import { useServices } from "@/hooks/useServices";

export interface SentCode {
  phone: string;
  /** The server time from which a new code can be requested. */
  resendAt: number;
}

export async function sendCode(phone: string): Promise<SentCode> {
  const { data } = await requestCode({ body: { phone } });
  return { phone: data.phone, resendAt: getServerTime() + data.resendAfterSeconds * 1000 };
}

export function useResendCode(phone: string): UseMutationResult<SentCode, Error, void> {
  return useMutation({ mutationFn: () => sendCode(phone) });
}

export function useVerifyCode(phone: string): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    ...INLINE_ERROR_OPTIONS,
    mutationFn: async (code) => {
      const { data } = await verifyCode({ body: { phone, code } });
      await startSession(services, phone, data);
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => signOut(services) });
}
