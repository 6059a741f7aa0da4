import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Card } from "#components/ui/Card";
import { RouteRow } from "#components/ui/RouteRow";
import { useMe } from "#hooks/useMe";

export function ProfileCard() {
  const { name, avatar } = useMe();
  return (
    <Card>
      <RouteRow
        route="Profile"
        leading={<AvatarBadge avatar={avatar} size={64} />}
        title={name}
        subtitle="Your name and avatar"
      />
    </Card>
  );
}
