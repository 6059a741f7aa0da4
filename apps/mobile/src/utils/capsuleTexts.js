import ImageIcon from "lucide-react-native/icons/image";
import Mail from "lucide-react-native/icons/mail";
import Mic from "lucide-react-native/icons/mic";

export const CAPSULE_TYPES = {
  text: { icon: Mail, label: "Letter", noun: "letter", action: "Read it" },
  photo: { icon: ImageIcon, label: "Photo", noun: "photo", action: "See it" },
  voice: {
    icon: Mic,
    label: "Voice",
    noun: "voice note",
    action: "Listen to it",
  },
};

export const CAPSULE_INTRODUCTION =
  "Seal a letter, a photo or your voice today, and open it together on a day you choose.";

export function getCapsuleTitle({ type, authorId }, partner) {
  const { noun } = CAPSULE_TYPES[type];
  return authorId === partner.id
    ? `A ${noun} from ${partner.name}`
    : `Your ${noun}`;
}
