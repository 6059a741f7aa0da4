import { useNavigation } from "@react-navigation/native";
import Radar from "lucide-react-native/icons/radar";
import { ScoreTable } from "#components/QuizResult/ScoreTable";
import { Card } from "#components/ui/Card";
import { ListRow } from "#components/ui/ListRow";
import { formatDate } from "#utils/format";

export function PastResult({ result }) {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon={Radar}
        title={result.title}
        subtitle={formatDate(result.takenOn)}
        onPress={() => navigation.navigate("QuizResult", { id: result.id })}
      />
      <ScoreTable traits={result.traits} />
    </Card>
  );
}
