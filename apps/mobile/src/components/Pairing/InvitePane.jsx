import { InviteActions } from "#components/Pairing/InviteActions";
import { InviteCard } from "#components/Pairing/InviteCard";
import { Button } from "#components/ui/Button";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { SkeletonCards } from "#components/ui/SkeletonCards";
import { useInvite } from "#hooks/useInvite";

export function InvitePane() {
  const { query, isValid, isRenewing, renewInvite } = useInvite();
  return (
    <QueryBoundary query={query} skeleton={<SkeletonCards count={2} />}>
      {(invite) => (
        <>
          <InviteCard
            invite={invite}
            isValid={isValid}
            isRenewing={isRenewing}
          />
          {isValid || isRenewing ? (
            <InviteActions
              code={invite.code}
              disabled={isRenewing}
              onRenew={renewInvite}
            />
          ) : (
            <Button label="Get a new code" onPress={renewInvite} />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
