import { countDaysBetween } from "@twomorrow/rules";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { CapsuleArt } from "#components/Capsules/CapsuleArt";
import { BrandHeading } from "#components/ui/BrandHeading";
import { Gradient } from "#components/ui/Gradient";
import { Icon } from "#components/ui/Icon";
import { ListRow } from "#components/ui/ListRow";
import { RowGroup } from "#components/ui/RowGroup";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";
import { useLocalDate } from "#hooks/useNow";
import { getCapsuleStatus } from "#utils/capsules";
import { formatCount, formatDate, formatWeekdayDate } from "#utils/format";

const READY_TEXTS = {
  ready: { title: "Its day has come", message: "It opens when you both tap." },
  awaitingMe: {
    title: "One tap to go",
    message: "Yours opens it for you both.",
  },
  awaitingPartner: {
    title: "Your tap is in",
    message: "It opens the moment you’ve both tapped.",
  },
};

function describeCountdown(openOn, today) {
  const dayCount = countDaysBetween(today, openOn);
  if (dayCount <= 0) {
    return {
      title: "Nearly there",
      message: "It’s ready once the day has come for you both.",
    };
  }
  return {
    title: `${formatCount(dayCount, "day")} to go`,
    message: `It opens on ${formatWeekdayDate(openOn, today)}.`,
  };
}

function TapRow({ name, avatar, hasTapped }) {
  return (
    <ListRow
      leading={<AvatarBadge avatar={avatar} size={44} />}
      title={name}
      subtitle={hasTapped ? "Tapped" : "Not yet"}
      trailing={
        hasTapped && <Icon icon={CircleCheck} color="success" size={24} />
      }
    />
  );
}

export function ClosedCapsule({ capsule }) {
  const me = useMe();
  const { partner } = useCouple();
  const today = useLocalDate();
  const { state, openOn, openedBy, createdAt } = capsule;
  const { title, message } =
    READY_TEXTS[getCapsuleStatus(capsule, me.id)] ??
    describeCountdown(openOn, today);
  return (
    <>
      <Gradient className="items-center gap-7 rounded-card bg-brand px-4 pb-8 pt-10">
        <CapsuleArt />
        <BrandHeading title={title} message={message} />
      </Gradient>
      {state === "ready" && (
        <RowGroup>
          <TapRow
            name="You"
            avatar={me.avatar}
            hasTapped={openedBy.includes(me.id)}
          />
          <TapRow
            name={partner.name}
            avatar={partner.avatar}
            hasTapped={openedBy.includes(partner.id)}
          />
        </RowGroup>
      )}
      <Text variant="caption" className="text-center">
        Sealed on {formatDate(createdAt)}
      </Text>
    </>
  );
}
