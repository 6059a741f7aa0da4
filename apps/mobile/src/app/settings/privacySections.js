import Bug from "lucide-react-native/icons/bug";
import Database from "lucide-react-native/icons/database";
import EyeOff from "lucide-react-native/icons/eye-off";
import Globe from "lucide-react-native/icons/globe";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import ToggleRight from "lucide-react-native/icons/toggle-right";
import UsersRound from "lucide-react-native/icons/users-round";

export const PRIVACY_SECTIONS = [
  {
    title: "Who sees what",
    facts: [
      {
        icon: UsersRound,
        title: "Just the two of you",
        text: "No other account can reach what you share, and there is no staff screen that shows it. Locked answers and capsules stay on the server until they unlock, and a locked photo is sent only as a blur.",
      },
      {
        icon: MegaphoneOff,
        title: "No advertising",
        text: "There are no adverts and no trackers, and nothing about you is sold.",
      },
      {
        icon: ToggleRight,
        title: "Moods only if you say so",
        text: "Check-ins are off until you turn them on. They only help to choose the question, and turning them off deletes them.",
      },
      {
        icon: EyeOff,
        title: "Some things are yours alone",
        text: "Your partner never sees your moods, your flags or the topics you avoid.",
      },
    ],
  },
  {
    title: "What the server keeps",
    facts: [
      {
        icon: Lock,
        title: "Sealed",
        text: "Everything you write, your photos, videos, voice notes, places, moods, avoided topics, and quiz and game answers are stored encrypted, with a key made for your couple.",
      },
      {
        icon: Database,
        title: "Not sealed",
        text: "Your e-mail address, name, date of birth, avatar, time zone, device names and notification settings. Also dates, amounts of money, emoji reactions, which questions you were asked or flagged, each item’s reference number and maker, and whether it is done, settled or unlocked.",
      },
      {
        icon: KeyRound,
        title: "What those who run it could read",
        text: "The server holds the key, so that it can show you your things. Someone with both its database and that key could read them. A copy of the database or the files alone shows nothing that is sealed.",
      },
    ],
  },
  {
    title: "Other services",
    facts: [
      {
        icon: Mail,
        title: "E-mail",
        text: "The mail service that delivers your codes sees your address and the code.",
      },
      {
        icon: MapIcon,
        title: "Mapbox",
        text: "Where the trip map comes from Mapbox, it receives your internet address, basic details of your phone and the areas you look at. It gets no names, titles or diary text.",
      },
      {
        icon: Bug,
        title: "Sentry",
        text: "Where crash reports are on, Sentry receives your internet address, your phone’s model and system, and where in the app the fault happened. It gets nothing that you wrote or uploaded.",
      },
    ],
  },
  {
    title: "Credits",
    facts: [
      {
        icon: MapPin,
        title: "GeoNames",
        text: "Town names and positions come from GeoNames (geonames.org), licensed under CC BY 4.0. They are searched on our own server.",
      },
      {
        icon: Globe,
        title: "Natural Earth",
        text: "Coastlines come from Natural Earth (naturalearthdata.com), which is in the public domain.",
      },
    ],
  },
];
