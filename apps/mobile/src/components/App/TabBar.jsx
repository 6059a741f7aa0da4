import { View } from "react-native";
import { PendingWritesBanner } from "#components/PendingWrites/PendingWritesBanner";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";

// Five labels share 320 points, so they follow the system's text size only this far.
const MAX_LABEL_SCALE = 1.15;

function TabButton({ label, icon, isSelected, onPress }) {
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-15 flex-1 items-center justify-center gap-0.5"
    >
      <Icon icon={icon} size={24} color={isSelected ? "accent" : "muted"} />
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className={`text-label font-bold ${isSelected ? "text-accent" : "text-muted"}`}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const tw = useTw();

  function selectTab({ key, name, params }) {
    navigation.emit({ type: "tabPress", target: key });
    navigation.navigate(name, params);
  }

  return (
    <View>
      <PendingWritesBanner />
      <View
        role="tablist"
        style={[
          tw("flex-row border-t border-line bg-surface"),
          { paddingBottom: insets.bottom },
        ]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            label={route.name}
            icon={descriptors[route.key].options.icon}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}
