import { DialogCard } from "#components/ui/DialogCard";
import { Overlay } from "#components/ui/Overlay";

export function Dialog({ visible, ...props }) {
  if (!visible) return null;
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <DialogCard {...props} />
    </Overlay>
  );
}
