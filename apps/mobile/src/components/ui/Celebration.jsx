import { useEffect } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BrandHeading } from "#components/ui/BrandHeading";
import { Button } from "#components/ui/Button";
import { Confetti } from "#components/ui/Confetti";
import { Gradient } from "#components/ui/Gradient";
import { Reveal } from "#components/ui/Reveal";
import { WindowLayer } from "#components/ui/WindowLayer";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";
import { useOverlayCount } from "#utils/openDialogs";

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
    Keyboard.dismiss();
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

/** Waits while a sheet or dialog is open, so that it never interrupts one. */
export function Celebration({ visible, ...props }) {
  const overlayCount = useOverlayCount();
  if (!visible || overlayCount > 0) return null;
  return <CelebrationLayer {...props} />;
}
