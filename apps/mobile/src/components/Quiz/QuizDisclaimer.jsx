import { Text } from "#components/ui/Text";

export function QuizDisclaimer() {
  return (
    <Text variant="caption" className="px-4 text-center">
      This quiz is a conversation starter. It isn’t a scientific test or
      therapy, and no answer is better than another.
    </Text>
  );
}
