import { calendarFiles } from "./calendarFiles.js";

export const calendarServices = { calendarFiles };
