import { useEffect, useId } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BrandHeading } from "#components/ui/BrandHeading";
import { Button } from "#components/ui/Button";
import { Confetti } from "#components/ui/Confetti";
import { Gradient } from "#components/ui/Gradient";
import { Reveal } from "#components/ui/Reveal";
import { WindowLayer } from "#components/ui/WindowLayer";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";
import {
  enqueueCelebration,
  useIsCurrentCelebration,
} from "#utils/celebrationQueue";

function CelebrationLayer({
  title,
  message,
  actionLabel = "Lovely",
  onClose,
  children,
}) {
  const tw = useTw();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  return (
    <WindowLayer label={title} onRequestClose={onClose}>
      <Gradient
        className="flex-1 overflow-hidden bg-brand"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <Confetti />
        <ScrollView contentContainerStyle={tw("grow justify-center gap-8 p-6")}>
          <Reveal spring className="items-center">
            {children}
          </Reveal>
          <Reveal delay={150}>
            <BrandHeading title={title} message={message} />
          </Reveal>
        </ScrollView>
        <View style={tw("p-4")}>
          <Button label={actionLabel} variant="inverse" onPress={onClose} />
        </View>
      </Gradient>
    </WindowLayer>
  );
}

/** Waits for earlier celebrations, and while a sheet, a dialog or a text field is in use. */
export function Celebration({ visible, ...props }) {
  const id = useId();
  const isCurrent = useIsCurrentCelebration(id);
  useEffect(
    () => (visible ? enqueueCelebration(id) : undefined),
    [id, visible],
  );
  return visible && isCurrent ? <CelebrationLayer {...props} /> : null;
}
