import { SessionRow } from "#components/Settings/SessionRow";
import { Button } from "#components/ui/Button";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { RowGroup } from "#components/ui/RowGroup";
import { Screen } from "#components/ui/Screen";
import { useSessions } from "#hooks/useSessions";

export default function DevicesScreen() {
  const { query, isRevoking, revokeSession, revokeOtherSessions } =
    useSessions();
  const hasOtherSessions = query.data?.sessions.length > 1;
  const note = hasOtherSessions
    ? "Don’t recognise one? Sign it out, and it loses access straight away."
    : "You’re not signed in anywhere else.";
  return (
    <Screen
      back
      title="Signed-in devices"
      refreshing={query.isRefetching}
      footer={
        hasOtherSessions && (
          <Button
            label="Sign out everywhere else"
            loading={isRevoking}
            onPress={revokeOtherSessions}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {({ sessions }) => (
          <RowGroup note={note}>
            {sessions.map((session) => (
              <SessionRow
                key={session.id}
                session={session}
                onRevoke={revokeSession}
              />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
    </Screen>
  );
}
