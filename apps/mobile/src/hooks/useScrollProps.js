import { useTw } from "#hooks/useTw";

/** The props that every scrolling screen body shares. */
export function useScrollProps(className) {
  const tw = useTw();
  return {
    style: tw("flex-1"),
    contentContainerStyle: tw("grow gap-3 px-4 pb-6 pt-1", className),
    keyboardShouldPersistTaps: "handled",
    // Lets a hardware keyboard scroll content that holds no control.
    tabIndex: 0,
  };
}
