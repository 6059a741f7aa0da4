import { useEffect } from "react";
import { KeyboardAvoidingView, Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Scrim } from "#components/ui/Scrim";
import { ScrollPaneContext } from "#components/ui/ScrollPane";
import { useTw } from "#hooks/useTw";
import { pauseCelebrations } from "#utils/celebrationQueue";

/** A dimmed modal layer that ends above the keyboard and closes on a tap outside its content. */
export function Overlay({ label, onClose, children }) {
  const tw = useTw();
  useEffect(pauseCelebrations, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={tw("flex-1")}>
        <KeyboardAvoidingView behavior="padding" style={tw("flex-1")}>
          <View style={tw("flex-1")}>
            {/* A field in here must not scroll the screen beneath. */}
            <ScrollPaneContext value={null}>
              <Scrim onClose={onClose}>{children}</Scrim>
            </ScrollPaneContext>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
