import { View } from "react-native";
import { ErrorText } from "#components/ui/ErrorText";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

export const FIELD_BOX_CLASSES =
  "min-h-13 flex-row items-center rounded-field border border-outline bg-surface";

/** The label above an input, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  error,
  hint,
  counter,
  className,
  children,
}) {
  const tw = useTw();
  return (
    <View style={tw("gap-1.5", className)}>
      {!hideLabel && <Text className="font-bold text-caption">{label}</Text>}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={tw("flex-row gap-3")}>
          <View style={tw("flex-1")}>
            {error ? (
              <ErrorText>{error}</ErrorText>
            ) : (
              <Text variant="caption">{hint}</Text>
            )}
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}
