import { View } from "react-native";
import { CoupleAvatars } from "#components/Avatar/CoupleAvatars";
import { BrandHeading } from "#components/ui/BrandHeading";
import { Gradient } from "#components/ui/Gradient";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useCoupleAvatars } from "#hooks/useCoupleAvatars";
import { useMe } from "#hooks/useMe";
import { useTw } from "#hooks/useTw";

export function FilmTitleCard({ title, subtitle, hugging }) {
  const tw = useTw();
  const avatars = useCoupleAvatars();
  const me = useMe();
  const { partner } = useCouple();
  return (
    <Gradient className="flex-1 items-center justify-center gap-2 bg-brand px-6 pb-12">
      <View
        style={tw(
          "mb-4 h-48 w-48 items-center justify-end overflow-hidden rounded-full bg-white",
        )}
      >
        <CoupleAvatars {...avatars} hugging={hugging} height={140} />
      </View>
      <Text variant="label" className="max-w-full text-center text-on-brand">
        {me.name} & {partner.name}
      </Text>
      <BrandHeading title={title} message={subtitle} />
    </Gradient>
  );
}
