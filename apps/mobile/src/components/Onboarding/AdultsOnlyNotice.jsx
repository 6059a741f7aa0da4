import { ADULT_AGE } from "@twomorrow/rules";
import Hourglass from "lucide-react-native/icons/hourglass";
import { Button } from "#components/ui/Button";
import { EmptyState } from "#components/ui/EmptyState";
import { ErrorText } from "#components/ui/ErrorText";
import { Screen } from "#components/ui/Screen";
import { useDeleteAccount } from "#hooks/useDeleteAccount";
import { formatDate } from "#utils/format";

export function AdultsOnlyNotice({ birthDate, onCorrect }) {
  const { deleteAccount, isPending, error } = useDeleteAccount();
  const footer = (
    <>
      <ErrorText>{error?.message}</ErrorText>
      <Button label="Correct my date of birth" onPress={onCorrect} />
      <Button
        label="Delete my account"
        variant="ghost"
        loading={isPending}
        onPress={deleteAccount}
      />
    </>
  );
  return (
    <Screen footer={footer} className="justify-center">
      <EmptyState
        icon={Hourglass}
        title="Twomorrow is for adults only"
        message={`You need to be ${ADULT_AGE} or older. You chose ${formatDate(birthDate)}, and we haven’t kept that date.`}
      />
    </Screen>
  );
}
