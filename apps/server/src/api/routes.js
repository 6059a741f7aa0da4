import { authRoutes } from "#api/auth/route";
import { capsuleRoutes } from "#api/capsules/route";
import { countdownRoutes } from "#api/countdown/route";
import { coupleRoutes } from "#api/couple/route";
import { dayRoutes } from "#api/days/route";
import { eventRoutes } from "#api/events/route";
import { exportRoutes } from "#api/export/route";
import { filmRoutes } from "#api/film/route";
import { flagRoutes } from "#api/flags/route";
import { goalRoutes } from "#api/goals/route";
import { harmonyRoutes } from "#api/harmony/route";
import { healthRoutes } from "#api/health/route";
import { ideaRoutes } from "#api/ideas/route";
import { meRoutes } from "#api/me/route";
import { mediaRoutes } from "#api/media/route";
import { memoryRoutes } from "#api/memories/route";
import { nudgeRoutes } from "#api/nudges/route";
import { photoRoutes } from "#api/photos/route";
import { placeRoutes } from "#api/places/route";
import { preferenceRoutes } from "#api/preferences/route";
import { questionRoutes } from "#api/questions/route";
import { quizRoutes } from "#api/quiz/route";
import { roundRoutes } from "#api/rounds/route";
import { sessionRoutes } from "#api/sessions/route";
import { stickerRoutes } from "#api/stickers/route";
import { todayRoutes } from "#api/today/route";
import { todoRoutes } from "#api/todos/route";
import { tripRoutes } from "#api/trips/route";
import { wishRoutes } from "#api/wishes/route";

export const RESOURCE_ROUTES = [
  authRoutes,
  capsuleRoutes,
  countdownRoutes,
  coupleRoutes,
  dayRoutes,
  eventRoutes,
  exportRoutes,
  filmRoutes,
  flagRoutes,
  goalRoutes,
  harmonyRoutes,
  healthRoutes,
  ideaRoutes,
  meRoutes,
  mediaRoutes,
  memoryRoutes,
  nudgeRoutes,
  photoRoutes,
  placeRoutes,
  preferenceRoutes,
  questionRoutes,
  quizRoutes,
  roundRoutes,
  sessionRoutes,
  stickerRoutes,
  todayRoutes,
  todoRoutes,
  tripRoutes,
  wishRoutes,
];
