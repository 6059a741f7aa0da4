import { useApiMutation } from "#hooks/useApiMutation";

export function useEmailChange() {
  const codeRequest = useApiMutation({
    request: (email) => ({
      method: "POST",
      url: "/me/email/code",
      data: { email },
    }),
  });
  const verification = useApiMutation({
    request: (code) => ({ method: "PUT", url: "/me/email", data: { code } }),
    resources: ["me"],
  });
  return {
    requestCode: codeRequest.mutateAsync,
    verifyCode: verification.mutateAsync,
  };
}
