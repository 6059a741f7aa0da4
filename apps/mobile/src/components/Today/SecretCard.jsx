import { Card } from "#components/ui/Card";
import { Section } from "#components/ui/Section";
import { Text } from "#components/ui/Text";

export function SecretCard({ title, text }) {
  return (
    <Card className="py-3">
      <Section title={title} className="gap-0.5">
        <Text selectable>{text}</Text>
      </Section>
    </Card>
  );
}
