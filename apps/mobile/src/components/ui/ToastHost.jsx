import { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { Toaster } from "sonner-native";
import { useTw } from "#hooks/useTw";

const ANIMATION = { enter: FadeInUp, exit: FadeOutUp };

export function ToastHost() {
  const tw = useTw();
  return (
    <Toaster
      theme="system"
      animation={ANIMATION}
      position="top-center"
      visibleToasts={2}
      toastOptions={{
        style: tw("rounded-button border border-line bg-surface"),
        toastContentStyle: tw("items-center"),
        textContainerStyle: tw("flex-row items-center gap-3"),
        titleStyle: tw("flex-1 font-bold text-caption text-ink"),
        buttonsStyle: tw("mt-0"),
        actionButtonStyle: tw(
          "-my-2 min-h-11 justify-center rounded-field border-0 bg-soft px-4",
        ),
        actionButtonTextStyle: tw("font-black text-caption text-accent"),
      }}
    />
  );
}
