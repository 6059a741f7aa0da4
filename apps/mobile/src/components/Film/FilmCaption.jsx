import { Reveal } from "#components/ui/Reveal";
import { Text } from "#components/ui/Text";
import { formatDate } from "#utils/format";
import { joinDetails } from "#utils/memories/descriptions";

export function FilmCaption({ slide: { date, placeName, title } }) {
  const details = joinDetails([formatDate(date), placeName]);
  // The key replays the fade only when the words change, not on every slide.
  return (
    <Reveal
      key={details + title}
      className="max-w-full gap-0.5 self-center rounded-card bg-scrim px-5 py-3"
    >
      <Text
        variant="label"
        numberOfLines={2}
        className="text-center text-white"
      >
        {details}
      </Text>
      {Boolean(title) && (
        <Text
          variant="subheading"
          numberOfLines={2}
          className="text-center text-white"
        >
          {title}
        </Text>
      )}
    </Reveal>
  );
}
