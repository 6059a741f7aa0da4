import { Text } from "#components/ui/Text";

export function ErrorText({ className, children }) {
  if (!children) return null;
  return (
    <Text
      variant="caption"
      role="alert"
      aria-live="polite"
      className={["font-bold text-error", className]}
    >
      {children}
    </Text>
  );
}
