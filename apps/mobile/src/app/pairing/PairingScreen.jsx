import { useState } from "react";
import { FormerCoupleCard } from "#components/Pairing/FormerCoupleCard";
import { InvitePane } from "#components/Pairing/InvitePane";
import { JoinCard } from "#components/Pairing/JoinCard";
import {
  DeleteAccountRow,
  PrivacyRow,
  SignOutRow,
} from "#components/Settings/AccountRows";
import { RowGroup } from "#components/ui/RowGroup";
import { Screen } from "#components/ui/Screen";
import { SegmentedControl } from "#components/ui/SegmentedControl";
import { useJoinForm } from "#hooks/useJoinForm";
import { useMe } from "#hooks/useMe";

const MODES = [
  { value: "invite", label: "Share my code" },
  { value: "join", label: "Enter theirs" },
];

export default function PairingScreen() {
  const { email, formerCouples } = useMe();
  const [mode, setMode] = useState("invite");
  const joinForm = useJoinForm({ onInviteLink: () => setMode("join") });
  return (
    <Screen title="It takes two">
      {formerCouples.map((formerCouple) => (
        <FormerCoupleCard key={formerCouple.id} formerCouple={formerCouple} />
      ))}
      <SegmentedControl
        label="How to pair"
        options={MODES}
        value={mode}
        onChange={setMode}
      />
      {mode === "invite" ? <InvitePane /> : <JoinCard form={joinForm} />}
      <RowGroup title="Your account" note={`Signed in as ${email}`}>
        <PrivacyRow />
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </Screen>
  );
}
