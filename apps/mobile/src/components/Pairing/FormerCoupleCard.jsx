import { ExportButton } from "#components/Settings/ExportButton";
import { Card } from "#components/ui/Card";
import { Text } from "#components/ui/Text";
import { formatDate } from "#utils/format";

export function FormerCoupleCard({ formerCouple }) {
  const { id, partnerName, deletesAt } = formerCouple;
  const deletionDate = formatDate(deletesAt);
  return (
    <Card>
      <Text variant="subheading" role="heading">
        {partnerName
          ? `You and ${partnerName} are no longer paired`
          : "You’re no longer paired"}
      </Text>
      <Text className="text-muted">
        {partnerName
          ? `What you shared is kept until ${deletionDate}, and comes back if you two pair again before then.`
          : `What you wrote and uploaded is kept until ${deletionDate}.`}
      </Text>
      <ExportButton
        label="Export what I added"
        variant="soft"
        small
        coupleId={id}
      />
    </Card>
  );
}
