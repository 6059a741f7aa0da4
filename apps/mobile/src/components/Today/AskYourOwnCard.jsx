import { useNavigation } from "@react-navigation/native";
import Feather from "lucide-react-native/icons/feather";
import { Card } from "#components/ui/Card";
import { ListRow } from "#components/ui/ListRow";

export function AskYourOwnCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon={Feather}
        title="Ask your own"
        subtitle="A surprise for a coming day"
        onPress={() => navigation.navigate("OwnQuestions")}
      />
    </Card>
  );
}
