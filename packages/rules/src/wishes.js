import * as yup from "yup";
import {
  createBooleanField,
  createIdField,
  createTextField,
} from "./fields.js";

const MAX_WISH_TITLE_LENGTH = 120;
export const MAX_WISH_NOTE_LENGTH = 1000;
const MAX_LINK_LENGTH = 2000;

const TITLE_MESSAGE = "Say what you’re wishing for.";
// A colon before a digit starts a port, as in shop.example:8080.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
const ADDRESS_START_PATTERN = /(^|\s)https?:\/\//i;
// Not the URL class: its implementations on Node and on phones accept different hosts.
const HOST_LABEL = String.raw`[\p{L}\p{M}\p{N}_-]+`;
const WEB_LINK_PATTERN = new RegExp(
  String.raw`^https?://(${HOST_LABEL}(?:\.${HOST_LABEL})+)(?::\d{1,5})?(?:[/?#]\S*)?$`,
  "u",
);

function normalizeLink(text) {
  if (text === "") return null;
  // Shops' share buttons put a sentence before the address.
  const link = text
    .slice(Math.max(0, text.search(ADDRESS_START_PATTERN)))
    .trim();
  // Android matches schemes case-sensitively.
  return SCHEME_PATTERN.test(link)
    ? link.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${link}`;
}

/** The host of a `url` that passed the wish schema, without "www.". */
export function getLinkHost(url) {
  const [, host] = WEB_LINK_PATTERN.exec(url);
  return host.toLowerCase().replace(/^www\./, "");
}

export const wishChangesSchema = yup.object({
  title: createTextField(MAX_WISH_TITLE_LENGTH).min(1, TITLE_MESSAGE),
  note: createTextField(MAX_WISH_NOTE_LENGTH),
  url: createTextField(MAX_LINK_LENGTH)
    .transform((url) => (typeof url === "string" ? normalizeLink(url) : url))
    .nullable()
    .matches(
      WEB_LINK_PATTERN,
      "Use a web address, such as shop.example/scarf or https://shop.example.",
    ),
  fulfilled: createBooleanField(),
});

export const wishSchema = wishChangesSchema.shape({
  id: createIdField(),
  title: wishChangesSchema.fields.title.required(TITLE_MESSAGE),
});
