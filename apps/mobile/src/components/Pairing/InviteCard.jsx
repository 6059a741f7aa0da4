import { View } from "react-native";
import { RingedAvatars } from "#components/Pairing/RingedAvatars";
import { Gradient } from "#components/ui/Gradient";
import { Spinner } from "#components/ui/Spinner";
import { Text } from "#components/ui/Text";
import { useMe } from "#hooks/useMe";
import { useTw } from "#hooks/useTw";
import { formatDateTime } from "#utils/format";

function InviteCode({ code, expiresAt, isValid }) {
  if (!isValid)
    return (
      <Text variant="heading" className="text-center text-on-brand">
        Time for a new code
      </Text>
    );
  return (
    <>
      <Text variant="label" className="text-on-brand">
        Your code
      </Text>
      <Text
        role="heading"
        aria-label={`Your code is ${[...code].join(" ")}`}
        selectable
        maxFontSizeMultiplier={1}
        className="font-black text-[36px] leading-[50px] tracking-[4px] text-on-brand"
      >
        {code}
      </Text>
      <Text className="text-center font-bold text-caption text-on-brand">
        Works until {formatDateTime(expiresAt)}
      </Text>
    </>
  );
}

export function InviteCard({ invite, isValid, isRenewing }) {
  const tw = useTw();
  return (
    <Gradient className="gap-4 rounded-card bg-brand px-2 py-6">
      <RingedAvatars left={useMe().avatar} size={88} />
      <View style={tw("min-h-22 items-center justify-center")}>
        {isRenewing ? (
          <Spinner color="on-brand" />
        ) : (
          <InviteCode {...invite} isValid={isValid} />
        )}
      </View>
    </Gradient>
  );
}
