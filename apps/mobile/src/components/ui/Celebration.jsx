import { Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "#components/ui/Button";
import { Confetti } from "#components/ui/Confetti";
import { Gradient } from "#components/ui/Gradient";
import { Reveal } from "#components/ui/Reveal";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";
import { playSuccessHaptic } from "#utils/haptics";
import { useOverlayCount } from "#utils/overlays";

export function Celebration({
  visible,
  title,
  message,
  actionLabel = "Lovely",
  onClose,
  children,
}) {
  const tw = useTw();
  const insets = useSafeAreaInsets();
  // iOS cannot present this modal beside an open sheet or dialog, so it waits for them.
  const overlayCount = useOverlayCount();
  if (!visible || overlayCount > 0) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={playSuccessHaptic}
      onRequestClose={onClose}
    >
      <Gradient
        className="flex-1 overflow-hidden bg-brand"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <Confetti />
        <ScrollView contentContainerStyle={tw("grow justify-center gap-8 p-6")}>
          <Reveal spring className="items-center">
            {children}
          </Reveal>
          <Reveal delay={150} className="gap-2">
            <Text
              variant="title"
              role="heading"
              className="text-center text-on-brand"
            >
              {title}
            </Text>
            {message && (
              <Text variant="strong" className="text-center text-on-brand">
                {message}
              </Text>
            )}
          </Reveal>
        </ScrollView>
        <View style={tw("p-4")}>
          <Button label={actionLabel} variant="inverse" onPress={onClose} />
        </View>
      </Gradient>
    </Modal>
  );
}
