import { useNavigation } from "@react-navigation/native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { MediaThumbnail } from "#components/Media/MediaThumbnail";
import { VoicePlayer } from "#components/Media/VoicePlayer";
import { Card } from "#components/ui/Card";
import { ListRow } from "#components/ui/ListRow";
import { Reveal } from "#components/ui/Reveal";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";
import { formatDate } from "#utils/format";

export function OpenedCapsule({ capsule }) {
  const navigation = useNavigation();
  const me = useMe();
  const { partner } = useCouple();
  const { type, body, media, authorId, createdAt, openOn } = capsule;
  const author = authorId === me.id ? me : partner;
  return (
    <Reveal spring>
      <Card className="gap-4 p-5">
        <Text variant="label">For {formatDate(openOn)}</Text>
        {type === "photo" && (
          <MediaThumbnail
            media={media}
            full
            label="The capsule’s photo"
            onPress={() =>
              navigation.navigate("MediaViewer", { items: [media] })
            }
            className={
              media.width >= media.height ? "aspect-4/3" : "aspect-4/5"
            }
          />
        )}
        {type === "voice" && <VoicePlayer media={media} />}
        {Boolean(body) && (
          <Text selectable className="text-subheading leading-7">
            {body}
          </Text>
        )}
        <ListRow
          leading={<AvatarBadge avatar={author.avatar} size={44} />}
          title={author.name}
          subtitle={`Sealed on ${formatDate(createdAt)}`}
          className="border-t border-line pt-4"
        />
      </Card>
    </Reveal>
  );
}
