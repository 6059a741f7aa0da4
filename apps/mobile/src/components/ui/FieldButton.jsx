import X from "lucide-react-native/icons/x";
import { Keyboard, View } from "react-native";
import { FIELD_BOX_CLASSES } from "#components/ui/Field";
import { Icon } from "#components/ui/Icon";
import { IconButton } from "#components/ui/IconButton";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";

/** A button that looks like an input and opens a picker. */
export function FieldButton({
  label,
  text,
  placeholder,
  icon,
  invalid,
  onPress,
  onClear,
}) {
  const tw = useTw();

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={tw(FIELD_BOX_CLASSES, invalid && "border-error")}>
      <Touchable
        aria-label={text ? `${label}, ${text}` : label}
        onPress={handlePress}
        className="flex-1 flex-row items-center gap-2.5 self-stretch px-3.5 py-2"
      >
        {icon && <Icon icon={icon} color="accent" />}
        <Text className={["flex-1", !text && "text-muted"]}>
          {text || placeholder}
        </Text>
      </Touchable>
      {Boolean(text && onClear) && (
        <IconButton
          icon={X}
          variant="plain"
          label={`Clear ${label}`}
          onPress={onClear}
        />
      )}
    </View>
  );
}
