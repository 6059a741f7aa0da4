import Hourglass from "lucide-react-native/icons/hourglass";
import MailOpen from "lucide-react-native/icons/mail-open";
import { useState } from "react";
import { CapsuleRow } from "#components/Capsules/CapsuleRow";
import { SealCapsuleButton } from "#components/Capsules/SealCapsuleButton";
import { Card } from "#components/ui/Card";
import { EmptyState } from "#components/ui/EmptyState";
import { PagedList } from "#components/ui/PagedList";
import { Screen } from "#components/ui/Screen";
import { SegmentedControl } from "#components/ui/SegmentedControl";
import { useOpenedCapsules, useWaitingCapsules } from "#hooks/useCapsules";
import { useLocalDate } from "#hooks/useNow";
import { CAPSULE_INTRODUCTION } from "#utils/capsuleTexts";

const LIST_OPTIONS = [
  { value: "waiting", label: "Waiting" },
  { value: "opened", label: "Opened" },
];

const EMPTY_STATES = {
  waiting: {
    icon: Hourglass,
    title: "Something for later",
    message: CAPSULE_INTRODUCTION,
  },
  opened: {
    icon: MailOpen,
    title: "Nothing opened yet",
    message: "Every capsule you open together stays here, to come back to.",
  },
};

export default function CapsulesScreen() {
  const today = useLocalDate();
  const [listName, setListName] = useState("waiting");
  const lists = { waiting: useWaitingCapsules(), opened: useOpenedCapsules() };
  const { query, capsules } = lists[listName];
  return (
    <Screen
      title="Time capsules"
      back
      scroll={false}
      refreshing={query.isRefetching}
      header={
        <SegmentedControl
          label="Capsules"
          options={LIST_OPTIONS}
          value={listName}
          onChange={setListName}
        />
      }
      footer={<SealCapsuleButton />}
    >
      <PagedList
        key={listName}
        query={query}
        items={capsules}
        empty={<EmptyState {...EMPTY_STATES[listName]} />}
        renderItem={({ item }) => (
          <Card>
            <CapsuleRow capsule={item} today={today} />
          </Card>
        )}
      />
    </Screen>
  );
}
