import Dices from "lucide-react-native/icons/dices";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { AvatarPortrait } from "#components/Avatar/AvatarPortrait";
import { FeatureOptions } from "#components/AvatarBuilder/FeatureOptions";
import { Card } from "#components/ui/Card";
import { IconButton } from "#components/ui/IconButton";
import { ScrollPane } from "#components/ui/ScrollPane";
import { SegmentedControl } from "#components/ui/SegmentedControl";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";
import { CATEGORIES, listFeatures, shuffleAvatar } from "./features";

const PORTRAIT_HEIGHT_RATIO = 0.2;

/** A pinned portrait above scrolling options. Fills its parent. */
export function AvatarBuilder({ avatar, onChange }) {
  const tw = useTw();
  const { haptics } = useServices();
  const { height } = useWindowDimensions();
  const [category, setCategory] = useState(CATEGORIES[0].value);

  function changeAvatar(nextAvatar) {
    haptics.playSelection();
    onChange(nextAvatar);
  }

  return (
    <>
      <View style={tw("gap-3 px-4 pb-2")}>
        <View style={tw("items-center rounded-card bg-portrait pt-1")}>
          <AvatarPortrait
            avatar={avatar}
            size={Math.round(height * PORTRAIT_HEIGHT_RATIO)}
            label="Your avatar"
          />
          <IconButton
            icon={Dices}
            label="Surprise me"
            onPress={() => changeAvatar(shuffleAvatar(avatar))}
            className="absolute right-3 top-3"
          />
        </View>
        <SegmentedControl
          label="Part of the avatar"
          options={CATEGORIES}
          value={category}
          onChange={setCategory}
        />
      </View>
      <ScrollPane key={category}>
        <Card className="gap-4">
          {listFeatures(category, avatar).map((feature) => (
            <FeatureOptions
              key={feature}
              avatar={avatar}
              feature={feature}
              onChange={changeAvatar}
            />
          ))}
        </Card>
      </ScrollPane>
    </>
  );
}
