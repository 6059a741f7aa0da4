import { createContext, useRef } from "react";
import { ScrollView } from "react-native";
import { TabScrollReset } from "#components/ui/TabScrollReset";
import { useScrollProps } from "#hooks/useScrollProps";

/** The ref of the enclosing pane's ScrollView, or null outside one. */
export const ScrollPaneContext = createContext(null);

export function ScrollPane({ className, ...props }) {
  const scrollView = useRef(null);
  return (
    <ScrollPaneContext value={scrollView}>
      <ScrollView ref={scrollView} {...useScrollProps(className)} {...props} />
      <TabScrollReset scrollRef={scrollView} />
    </ScrollPaneContext>
  );
}
