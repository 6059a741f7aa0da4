import fc from "fast-check";
import { expect, test } from "vitest";
import { getLinkHost, wishChangesSchema } from "../src/index.js";

const parseLink = (url) => wishChangesSchema.validateSync({ url }).url;

test.each([
  ["shop.example/x", "https://shop.example/x"],
  [" Shop.example/Scarf?size=M\n", "https://Shop.example/Scarf?size=M"],
  ["shop.example:8443/x", "https://shop.example:8443/x"],
  ["http://shop.example", "http://shop.example"],
  ["HTTPS://shop.example/X", "https://shop.example/X"],
  ["bücher.example/ä", "https://bücher.example/ä"],
  [
    "shop.example/?next=https://other.example",
    "https://shop.example/?next=https://other.example",
  ],
  ["Look at this: https://shop.example/x", "https://shop.example/x"],
  ["Scarf, red/green https://shop.example/x", "https://shop.example/x"],
  ["  ", null],
])("the link %j is stored as %j", (text, expected) => {
  expect(parseLink(text)).toBe(expected);
});

test.each([
  "javascript:alert(1)",
  "JavaScript://shop.example/%0Aalert(1)",
  "data:text/html,hello",
  "file:///notes.txt",
  "ftp://shop.example",
  "twomorrow://join/ABC123",
  "mailto:sam@shop.example",
  "tel:5551234",
  "https://shop.example@other.example",
  "https://",
  "the red scarf",
  "https://shop.example/a https://shop.example/b",
])("the link %j is refused", (text) => {
  expect(() => parseLink(text)).toThrow(/Use a web address/);
});

test("the displayed host drops www, the port and capitals", () => {
  expect(getLinkHost("https://WWW.Shop.example:8443/x")).toBe("shop.example");
});

test("a web address is stored unchanged", () => {
  fc.assert(
    fc.property(
      fc.webUrl({ withQueryParameters: true, withFragments: true }),
      (url) => {
        expect(parseLink(url)).toBe(url);
      },
    ),
  );
});

test("an accepted link opens the displayed host over http or https", () => {
  const fragments = [
    "https://",
    "http:",
    "javascript:",
    "shop.example",
    "/",
    "\\",
    "@",
    ":80",
    "?",
    "#",
    " ",
    "x",
  ];
  const acceptedTexts = fc
    .string({ unit: fc.constantFrom(...fragments), minLength: 1 })
    .filter(
      (url) => url.trim() !== "" && wishChangesSchema.isValidSync({ url }),
    );
  fc.assert(
    fc.property(acceptedTexts, (text) => {
      const link = parseLink(text);
      const { protocol, hostname } = new URL(link);
      expect(protocol).toMatch(/^https?:$/);
      expect(hostname).toBe(getLinkHost(link));
    }),
  );
});
