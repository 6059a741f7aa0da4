import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { Illustration } from "#components/ui/Illustration";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  className,
}) {
  const tw = useTw();
  return (
    <View style={tw("w-full max-w-80 gap-2 self-center px-2 py-8", className)}>
      <Illustration icon={icon} />
      <Text variant="heading" role="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text className="text-center text-muted">{message}</Text>
      {actionLabel && (
        <Button
          label={actionLabel}
          onPress={() => onAction()}
          className="mt-3 max-w-full self-center px-7"
        />
      )}
    </View>
  );
}
