import * as calendar from "./calendar/screens";
import * as capsules from "./capsules/screens";
import * as connect from "./connect/screens";
import * as device from "./device/screens";
import * as goals from "./goals/screens";
import * as media from "./media/screens";
import * as memories from "./memories/screens";
import * as photos from "./photos/screens";
import * as questions from "./questions/screens";
import * as settings from "./settings/screens";
import * as trips from "./trips/screens";
import * as wishes from "./wishes/screens";

export const pairedScreens = [
  calendar,
  capsules,
  connect,
  device,
  goals,
  media,
  memories,
  photos,
  questions,
  settings,
  trips,
  wishes,
].flatMap((feature) => feature.screens);

export const { unpairedScreens } = settings;
