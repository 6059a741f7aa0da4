import { pairUsers } from "@twomorrow/dev/server/testLogins";
import { MINUTE_MS } from "@twomorrow/rules";
import {
  buildWriteHeaders,
  createCouple,
  createUser,
  TEST_START_TIME,
} from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import sql from "sql-template-tag";
import { beforeEach, expect, test } from "vitest";

const server = setUpSuiteServer();
let alex, sam, wish, wishPath, listPath;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  wish = await alex.post("/wishes", {
    title: "Green scarf",
    note: "Moss, not mint",
    url: "shop.example/x",
  });
  wishPath = `/wishes/${wish.id}`;
  listPath = `/wishes?ownerId=${wish.ownerId}`;
});

test("the partner reads a wish with its link completed", async () => {
  expect((await sam.get(listPath)).wishes).toMatchObject([
    {
      title: "Green scarf",
      note: "Moss, not mint",
      url: "https://shop.example/x",
      fulfilled: false,
    },
  ]);
});

test("a wish is not on the partner's own list", async () => {
  expect((await sam.get("/wishes")).wishes).toEqual([]);
});

test("another couple reads nothing with the owner's id", async () => {
  const { alex: otherUser } = await createCouple(server);

  expect((await otherUser.get(listPath)).wishes).toEqual([]);
});

test("the title, note and link are sealed at rest", async () => {
  const row = await server.db.queryRow(
    sql`SELECT * FROM wishes WHERE id = ${wish.id}`,
  );

  expect(JSON.stringify(row)).not.toMatch(/Green scarf|not mint|shop\.example/);
});

test("a link with another scheme is refused", async () => {
  const response = await alex.request("PATCH", wishPath, {
    url: "javascript:alert(1)",
  });

  expect(response).toMatchObject({ status: 400, body: { field: "url" } });
});

test("an empty link clears the stored one", async () => {
  expect(await alex.patch(wishPath, { url: "" })).toMatchObject({
    url: null,
    note: "Moss, not mint",
  });
});

test("the partner's offline tick and the owner's rename both survive", async () => {
  const headers = buildWriteHeaders(Date.parse(TEST_START_TIME) - MINUTE_MS);
  await alex.patch(wishPath, { title: "Long green scarf" });

  expect(await sam.patch(wishPath, { fulfilled: true }, headers)).toMatchObject(
    { title: "Long green scarf", fulfilled: true },
  );
});

test.each([
  ["PATCH", { title: "Socks" }],
  ["PATCH", { url: null }],
  ["DELETE", undefined],
])("%s %j by the partner is refused", async (method, body) => {
  const response = await sam.request(method, wishPath, body);

  expect(response).toMatchObject({
    status: 409,
    body: { error: "not_your_wish" },
  });
});

test("a tick that races a delete leaves the wish deleted", async () => {
  await Promise.all([
    alex.delete(wishPath),
    sam.request("PATCH", wishPath, { fulfilled: true }),
  ]);

  expect((await sam.get(listPath)).wishes).toEqual([]);
});

test("a new partner inherits no wishes", async () => {
  await alex.delete("/couple");
  const newPartner = await createUser(server);
  await pairUsers(alex, newPartner);

  expect((await newPartner.get(listPath)).wishes).toEqual([]);
});

test("pages list open wishes before fulfilled ones, each newest first", async () => {
  const newestFirst = [wish];
  for (let index = 0; index < 24; index += 1) {
    server.clock.advanceBy(MINUTE_MS);
    newestFirst.unshift(
      await alex.post("/wishes", {
        title: `Wish ${index}`,
        fulfilled: index % 8 === 0,
      }),
    );
  }

  const firstPage = await sam.get(listPath);
  const secondPage = await sam.get(
    `${listPath}&cursor=${firstPage.nextCursor}`,
  );

  expect([...firstPage.wishes, ...secondPage.wishes]).toEqual([
    ...newestFirst.filter(({ fulfilled }) => !fulfilled),
    ...newestFirst.filter(({ fulfilled }) => fulfilled),
  ]);
});
