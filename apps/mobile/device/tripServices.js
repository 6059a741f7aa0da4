import { captureView } from "./captureView.js";
import { location } from "./location.js";
import { MapFrame } from "./MapFrame.jsx";

export const tripServices = { captureView, location, MapFrame };
