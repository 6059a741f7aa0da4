import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OverlayHeader } from "#components/ui/OverlayHeader";
import { Reveal } from "#components/ui/Reveal";
import { useTw } from "#hooks/useTw";

export function DialogCard({ title, onClose, className, children }) {
  const tw = useTw();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        tw("my-auto w-full max-w-96 shrink self-center px-3", className),
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Reveal className="shrink overflow-hidden rounded-card border border-line bg-surface">
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw("gap-3 p-4 pt-3")}
        >
          <OverlayHeader title={title} onClose={onClose} />
          {children}
        </ScrollView>
      </Reveal>
    </View>
  );
}
