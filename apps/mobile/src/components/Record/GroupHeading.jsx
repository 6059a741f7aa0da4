import { Text } from "#components/ui/Text";

/** Rendered by the first list item of a group, above that item. */
export function GroupHeading({ children }) {
  return (
    <Text variant="label" role="heading" className="mb-2.5 mt-1.5">
      {children}
    </Text>
  );
}
