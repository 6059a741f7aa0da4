import * as yup from "yup";

export const DEFAULT_AVATAR = {};

export const avatarSchema = yup.object({});
