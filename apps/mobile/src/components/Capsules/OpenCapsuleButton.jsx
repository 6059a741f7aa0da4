import { Button } from "#components/ui/Button";
import { useTapCapsule } from "#hooks/useCapsuleWrites";

export function OpenCapsuleButton({ id, small }) {
  const tap = useTapCapsule(id);
  return (
    <Button
      label="Open"
      small={small}
      loading={tap.isPending}
      onPress={() => tap.mutate()}
    />
  );
}
