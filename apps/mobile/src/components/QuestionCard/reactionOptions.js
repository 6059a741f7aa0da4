import Droplet from "lucide-react-native/icons/droplet";
import FaceGrinning from "lucide-react-native/icons/face-grinning";
import Heart from "lucide-react-native/icons/heart";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Sparkles from "lucide-react-native/icons/sparkles";

export const REACTION_OPTIONS = [
  {
    value: "love",
    label: "Love",
    caption: "Love this",
    icon: Heart,
    fill: true,
  },
  {
    value: "laugh",
    label: "Ha!",
    caption: "Made me laugh",
    icon: FaceGrinning,
  },
  { value: "moved", label: "Moved", caption: "That got me", icon: Droplet },
  {
    value: "surprised",
    label: "Wow",
    caption: "I had no idea",
    icon: Sparkles,
  },
  {
    value: "hug",
    label: "Hug",
    caption: "Sending a hug",
    icon: HeartHandshake,
  },
];
