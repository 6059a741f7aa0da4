import { Button } from "#components/ui/Button";
import { ErrorText } from "#components/ui/ErrorText";

export function DangerFooter({ error, ...buttonProps }) {
  return (
    <>
      <ErrorText>{error?.message}</ErrorText>
      <Button
        variant="danger"
        className="border border-error/30"
        {...buttonProps}
      />
    </>
  );
}
