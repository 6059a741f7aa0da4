import { AVATAR_OPTIONS } from "@twomorrow/rules";
import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { AvatarPortrait } from "#components/Avatar/AvatarPortrait";
import { Section } from "#components/ui/Section";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";
import { AVATAR_COLORS } from "#utils/avatar/palette";
import { FEATURE_LABELS } from "./features";

const PREVIEW_SIZE = 54;

function OptionPreview({ avatar, feature, option }) {
  const tw = useTw();
  const backgroundColor = AVATAR_COLORS[feature]?.[option];
  if (backgroundColor) {
    return (
      <View
        style={[
          tw("h-9 rounded-full border border-line"),
          { backgroundColor, width: PREVIEW_SIZE },
        ]}
      />
    );
  }
  const Preview = feature === "top" ? AvatarPortrait : AvatarBadge;
  return (
    <Preview
      avatar={{ ...avatar, [feature]: option }}
      size={PREVIEW_SIZE}
      className="rounded-full bg-portrait"
    />
  );
}

export function FeatureOptions({ avatar, feature, onChange }) {
  const tw = useTw();
  const label = FEATURE_LABELS[feature];
  return (
    <Section title={label} className="gap-1.5">
      <View
        role="radiogroup"
        aria-label={label}
        style={tw("-mx-2 flex-row flex-wrap gap-y-1")}
      >
        {AVATAR_OPTIONS[feature].map((option) => {
          const isSelected = avatar[feature] === option;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={`${label}: ${option}`}
              aria-checked={isSelected}
              onPress={() => onChange({ ...avatar, [feature]: option })}
              className="w-1/4 items-center"
            >
              <View
                style={tw(
                  "rounded-full border-[3px] p-0.5",
                  isSelected ? "border-accent" : "border-transparent",
                )}
              >
                <OptionPreview
                  avatar={avatar}
                  feature={feature}
                  option={option}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}
