import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { CodeField } from "#components/ui/CodeField";
import { FormField } from "#components/ui/FormField";
import { Text } from "#components/ui/Text";

export function JoinCard({ form }) {
  return (
    <Card className="gap-4">
      <Text variant="heading" role="heading">
        Did they get here first?
      </Text>
      <FormField
        {...form.fieldProps}
        as={CodeField}
        label="Your partner’s code"
        hint="Six letters and digits, from their screen or their invite."
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button
        label="Pair up"
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </Card>
  );
}
