import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { View } from "react-native";
import { IconButton } from "#components/ui/IconButton";
import { Spinner } from "#components/ui/Spinner";
import { Text } from "#components/ui/Text";
import { useIsNarrow } from "#hooks/useIsNarrow";
import { useTw } from "#hooks/useTw";

function BackButton({ onPress }) {
  return (
    <IconButton icon={ChevronLeft} label="Back" onPress={() => onPress()} />
  );
}

function NavigationBackButton() {
  return <BackButton onPress={useNavigation().goBack} />;
}

export function ScreenHeader({ title, back, onBack, actions, refreshing }) {
  const tw = useTw();
  const isNarrow = useIsNarrow();
  const hasBackButton = Boolean(back || onBack);
  if (!title && !hasBackButton && !actions) return null;
  return (
    <View style={tw("min-h-16 flex-row items-center gap-2 px-4 pb-2 pt-3")}>
      {hasBackButton &&
        (onBack ? <BackButton onPress={onBack} /> : <NavigationBackButton />)}
      <View
        style={tw(
          "flex-1 flex-row items-center gap-2",
          hasBackButton && "justify-center",
        )}
      >
        {Boolean(title) && (
          <Text
            variant={hasBackButton ? "subheading" : "title"}
            role="heading"
            numberOfLines={hasBackButton ? 2 : 1}
            maxFontSizeMultiplier={1.4}
            className={[
              "shrink",
              hasBackButton && "text-center",
              !hasBackButton && isNarrow && "text-[24px] leading-8",
            ]}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={tw("min-w-11 flex-row items-center justify-end gap-2")}>
        {refreshing && <Spinner aria-label="Refreshing" />}
        {actions}
      </View>
    </View>
  );
}
