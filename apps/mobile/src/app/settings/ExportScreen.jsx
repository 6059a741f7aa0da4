import BookHeart from "lucide-react-native/icons/book-heart";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import PackageOpen from "lucide-react-native/icons/package-open";
import { ExportButton } from "#components/Settings/ExportButton";
import { FactList } from "#components/Settings/FactList";
import { EmptyState } from "#components/ui/EmptyState";
import { Screen } from "#components/ui/Screen";

const CONTENTS = [
  {
    icon: BookHeart,
    title: "A diary to read or print",
    text: "It opens in any browser, with no network and no account.",
  },
  {
    icon: Images,
    title: "Photos, videos and voice notes",
    text: "Each as an ordinary file.",
  },
  {
    icon: FileText,
    title: "All your records",
    text: "Answers, trips, lists and the rest, in a form that other apps can read.",
  },
];

export default function ExportScreen() {
  return (
    <Screen
      back
      title="Export"
      footer={<ExportButton label="Export everything" />}
    >
      <EmptyState
        icon={PackageOpen}
        title="Yours to keep"
        message="One ZIP file with everything you can see here. Always free."
        className="py-2"
      />
      <FactList
        facts={CONTENTS}
        note="Anything still locked stays locked. The file isn’t sealed, so keep it somewhere safe."
      />
    </Screen>
  );
}
