import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useScrollToTop } from "@react-navigation/native";
import { useContext } from "react";

function TabPressListener({ scrollRef }) {
  useScrollToTop(scrollRef);
  return null;
}

/** Inside a tab, scrolls `scrollRef` to the top when that tab is pressed again. */
export function TabScrollReset({ scrollRef }) {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTab && <TabPressListener scrollRef={scrollRef} />;
}
