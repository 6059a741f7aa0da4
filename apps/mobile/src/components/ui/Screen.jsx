import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineNote } from "#components/ui/OfflineNote";
import { PageBackground } from "#components/ui/PageBackground";
import { ScreenHeader } from "#components/ui/ScreenHeader";
import { ScrollPane } from "#components/ui/ScrollPane";
import { useTw } from "#hooks/useTw";

export function Screen({
  scroll = true,
  header,
  footer,
  className,
  children,
  ...headerProps
}) {
  const tw = useTw();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[tw("flex-1 bg-page"), safeAreaPadding]}>
      <PageBackground />
      <KeyboardAvoidingView
        behavior="padding"
        style={tw("w-full max-w-2xl flex-1 self-center")}
      >
        <ScreenHeader {...headerProps} />
        <OfflineNote />
        {header && <View style={tw("gap-3 px-4 pb-2 pt-1")}>{header}</View>}
        {scroll ? (
          <ScrollPane className={className}>{children}</ScrollPane>
        ) : (
          <View style={tw("flex-1", className)}>{children}</View>
        )}
        {footer && <View style={tw("gap-2 px-4 pb-4 pt-2")}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
