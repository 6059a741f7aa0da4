import { Text as NativeText } from "react-native";
import { useTw } from "#hooks/useTw";

const VARIANTS = {
  title: "font-black text-title",
  heading: "font-black text-heading",
  subheading: "font-black text-subheading",
  strong: "font-bold text-body",
  body: "font-semibold text-body",
  caption: "font-semibold text-caption text-muted",
  label: "font-black text-label uppercase tracking-[0.9px] text-accent",
};

export function Text({ variant = "body", className, style, ...props }) {
  const tw = useTw();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[tw("min-w-0 text-ink", VARIANTS[variant], className), style]}
      {...props}
    />
  );
}
