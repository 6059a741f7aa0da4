import Heart from "lucide-react-native/icons/heart";
import { Chip } from "#components/ui/Chip";
import { Gradient } from "#components/ui/Gradient";
import { Text } from "#components/ui/Text";
import { formatDate } from "#utils/format";

export function ResultSummary({ result }) {
  return (
    <Gradient className="gap-2 rounded-card bg-brand p-5">
      <Text variant="label" className="text-on-brand">
        {formatDate(result.takenOn)}
      </Text>
      <Text variant="title" role="heading" className="text-on-brand">
        {result.title}
      </Text>
      <Text className="text-on-brand">{result.summary}</Text>
      <Chip
        icon={Heart}
        variant="overlay"
        className="mt-1"
        label={`Your answers were ${Math.round(100 * result.closeness)}% alike`}
      />
    </Gradient>
  );
}
