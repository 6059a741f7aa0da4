import EyeOff from "lucide-react-native/icons/eye-off";
import Repeat from "lucide-react-native/icons/repeat";
import ThumbsDown from "lucide-react-native/icons/thumbs-down";

export const FLAG_REASON_DETAILS = {
  not_for_us: {
    icon: ThumbsDown,
    title: "Not for us",
    subtitle: "Fewer questions on this topic",
  },
  too_intimate: {
    icon: EyeOff,
    title: "Too intimate",
    subtitle: "Lighter questions for a month",
  },
  repetitive: {
    icon: Repeat,
    title: "Repetitive",
    subtitle: "This topic comes up less often",
  },
};
