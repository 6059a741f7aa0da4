import * as yup from "yup";
import { createBooleanField } from "./fields.js";

export const roundResponseSchema = yup.object({
  response: createBooleanField().required("Tap “I have” or “I haven’t”."),
});
