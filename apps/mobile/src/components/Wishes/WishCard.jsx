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
    <Card className="gap-0 p-2">
      <View style={tw("flex-row items-start gap-1")}>
        <Checkbox
          label={`${title}, fulfilled`}
          value={fulfilled}
          onChange={(isFulfilled) =>
            updateRecord(wish, { fulfilled: isFulfilled }).catch(showErrorToast)
          }
        />
        <Text
          variant="strong"
          className={["flex-1 pb-2 pt-[11px]", fulfilled && "text-muted"]}
        >
          {title}
        </Text>
        {onEdit && (
          <IconButton
            icon={Pencil}
            variant="plain"
            label={`Edit ${title}`}
            onPress={onEdit}
          />
        )}
      </View>
      {Boolean(note || url) && (
        <View style={tw("-mt-1.5 pl-12 pr-2", !url && "pb-2.5")}>
          {Boolean(note) && <Text variant="caption">{note}</Text>}
          {Boolean(url) && (
            <Chip
              role="link"
              className="py-2"
              icon={ExternalLink}
              label={getLinkHost(url)}
              onPress={() => openLink(url)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
