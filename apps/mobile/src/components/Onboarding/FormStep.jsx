import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { IconTile } from "#components/ui/IconTile";
import { Screen } from "#components/ui/Screen";
import { Text } from "#components/ui/Text";
import { useIsNarrow } from "#hooks/useIsNarrow";
import { useTw } from "#hooks/useTw";

/** One question on a card, with the submit button of `form` pinned below. */
export function FormStep({
  form,
  icon,
  heading,
  message,
  actionLabel = "Continue",
  children,
  ...screenProps
}) {
  const tw = useTw();
  const isNarrow = useIsNarrow();
  return (
    <Screen
      back
      footer={
        <Button
          label={actionLabel}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
      {...screenProps}
    >
      <Card className="gap-4 py-5">
        <View style={tw("flex-row items-center gap-3")}>
          <IconTile icon={icon} />
          <Text
            variant={isNarrow ? "subheading" : "heading"}
            role="heading"
            className="flex-1"
          >
            {heading}
          </Text>
        </View>
        <Text className="text-muted">{message}</Text>
        {children}
      </Card>
    </Screen>
  );
}
