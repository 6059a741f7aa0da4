import { useEffect } from "react";
import { KeyboardAvoidingView, Modal, Pressable, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useTw } from "#hooks/useTw";
import { registerOverlay } from "#utils/overlays";

/** A dimmed modal layer that ends above the keyboard and closes on a tap outside its content. */
export function Overlay({ label, onClose, children }) {
  const tw = useTw();
  useEffect(registerOverlay, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={tw("flex-1 bg-scrim")}>
        <KeyboardAvoidingView behavior="padding" style={tw("flex-1")}>
          <View style={tw("flex-1")} onAccessibilityEscape={onClose}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={onClose}
              style={tw("absolute -inset-1")}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
