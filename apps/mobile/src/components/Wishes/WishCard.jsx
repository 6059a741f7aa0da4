import { getLinkHost } from "@twomorrow/rules";
import ExternalLink from "lucide-react-native/icons/external-link";
import Pencil from "lucide-react-native/icons/pencil";
import { Linking, View } from "react-native";
import { Card } from "#components/ui/Card";
import { Checkbox } from "#components/ui/Checkbox";
import { Chip } from "#components/ui/Chip";
import { IconButton } from "#components/ui/IconButton";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";
import { useWishWrites } from "#hooks/useWishWrites";
import { showErrorToast } from "#utils/toasts";

function openLink(url) {
  Linking.openURL(url).catch(() =>
    showErrorToast("That link couldn’t be opened."),
  );
}

export function WishCard({ wish, onEdit }) {
  const tw = useTw();
  const { updateRecord } = useWishWrites();
  const { title, note, url, fulfilled } = wish;
  return (
    <Card className="flex-row items-start gap-1 p-2">
      <Checkbox
        label={`${title}, fulfilled`}
        value={fulfilled}
        onChange={(isFulfilled) =>
          updateRecord(wish, { fulfilled: isFulfilled }).catch(showErrorToast)
        }
      />
      <View style={tw("flex-1 gap-0.5 pr-2 pt-[11px]", !url && "pb-2.5")}>
        <Text variant="strong" className={fulfilled && "text-muted"}>
          {title}
        </Text>
        {Boolean(note) && <Text variant="caption">{note}</Text>}
        {Boolean(url) && (
          <Chip
            role="link"
            icon={ExternalLink}
            label={getLinkHost(url)}
            onPress={() => openLink(url)}
          />
        )}
      </View>
      {onEdit && (
        <IconButton
          icon={Pencil}
          variant="plain"
          label={`Edit ${title}`}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}
