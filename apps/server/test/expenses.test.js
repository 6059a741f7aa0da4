import { randomUUID } from "node:crypto";
import { MAX_EXPENSE_COUNT } from "@twomorrow/rules";
import {
  addExpense,
  buildExpense,
  createMemory,
  listMemoryTitles,
  settleMemory,
} from "@twomorrow/test/memories";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpSuiteServer();
let alex, sam, memory, path;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  memory = await createMemory(alex, { text: "We set off late." });
  path = `/memories/${memory.id}`;
});

function requestCreate(fields) {
  return alex.request(
    "POST",
    `${path}/expenses`,
    buildExpense(alex, 100, fields),
  );
}

function requestSettlement(user, expensesVersion) {
  return user.request("PUT", `${path}/settlement`, { expensesVersion });
}

describe("an expense", () => {
  test("can be edited by the partner", async () => {
    const { id } = await addExpense(alex, memory, 8000);
    const changes = { amountCents: 3000, currency: "JPY", payerId: sam.id };
    await sam.patch(`/expenses/${id}`, changes);

    expect((await alex.get(path)).expenses).toEqual([
      { id, name: "Dinner", ...changes },
    ]);
  });

  test("is stored once when its create is repeated", async () => {
    const { id } = await addExpense(alex, memory, 8000);
    await addExpense(alex, memory, 8000, { id });

    expect((await sam.get(path)).expenses).toHaveLength(1);
  });

  test.each([
    ["amountCents", 0],
    ["amountCents", 12.4],
    ["amountCents", "1240"],
    ["currency", "XXX"],
    ["name", " "],
    ["payerId", randomUUID()],
  ])("is refused with an invalid %s (%#)", async (field, value) => {
    expect(await requestCreate({ [field]: value })).toMatchObject({
      status: 400,
      body: { field },
    });
  });

  test.each([[{ currency: "JPY" }], [{ amountCents: 5 }], [{ name: " " }]])(
    "refuses the edit %j",
    async (changes) => {
      const { id } = await addExpense(alex, memory, 8000);

      expect(
        (await alex.request("PATCH", `/expenses/${id}`, changes)).status,
      ).toBe(400);
    },
  );

  test("is refused past the limit", async () => {
    for (let count = 0; count < MAX_EXPENSE_COUNT; count += 1) {
      await addExpense(alex, memory, 100);
    }

    expect((await requestCreate()).body.error).toBe("expense_limit");
  });
});

describe("settling", () => {
  test("makes the expenses read-only", async () => {
    const expense = await addExpense(alex, memory, 8000);
    await settleMemory(sam, memory);

    const responses = [
      await requestCreate(),
      await alex.request("PATCH", `/expenses/${expense.id}`, { name: "Lunch" }),
      await alex.request("DELETE", `/expenses/${expense.id}`),
    ];

    expect(responses.map(({ body }) => body.error)).toEqual(
      Array(3).fill("expenses_settled"),
    );
    expect((await alex.get(path)).expenses).toEqual([expense]);
  });

  test("leaves the rest of the memory editable", async () => {
    await addExpense(alex, memory, 8000);
    await settleMemory(sam, memory);

    expect(await alex.patch(path, { title: "Renamed" })).toMatchObject({
      title: "Renamed",
      settled: true,
    });
  });

  test("is refused if the expenses changed since they were shown", async () => {
    const { id } = await addExpense(alex, memory, 8000);
    const { expensesVersion } = await sam.get(path);
    await alex.patch(`/expenses/${id}`, { amountCents: 9000, currency: "EUR" });

    expect(await requestSettlement(sam, expensesVersion)).toMatchObject({
      status: 409,
      body: { error: "expenses_changed" },
    });
  });

  test("is not outdated by a repeated create", async () => {
    const { id } = await addExpense(alex, memory, 500);
    const { expensesVersion } = await sam.get(path);

    await addExpense(alex, memory, 500, { id });

    expect((await requestSettlement(sam, expensesVersion)).status).toBe(200);
  });

  test("still lets an earlier create be repeated", async () => {
    const expense = await addExpense(alex, memory, 500);
    await settleMemory(sam, memory);

    expect(await addExpense(alex, memory, 500, { id: expense.id })).toEqual(
      expense,
    );
  });

  test("succeeds for both partners at once", async () => {
    await addExpense(alex, memory, 8000);
    const { expensesVersion } = await sam.get(path);

    const responses = await Promise.all(
      [alex, sam].map((user) => requestSettlement(user, expensesVersion)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  test("is refused without expenses", async () => {
    expect((await requestSettlement(sam, 0)).body.error).toBe("no_expenses");
  });
});

describe("open balances", () => {
  test("are 5.00 for both partners after one pays 10.01", async () => {
    await addExpense(alex, memory, 1001);

    expect((await alex.get("/balances")).balances).toEqual([
      { currency: "EUR", balanceCents: 500 },
    ]);
    expect((await sam.get("/balances")).balances).toEqual([
      { currency: "EUR", balanceCents: -500 },
    ]);
  });

  test("net across memories within each currency", async () => {
    const otherMemory = await createMemory(sam);
    await addExpense(alex, memory, 8000);
    await addExpense(sam, otherMemory, 2000);
    await addExpense(sam, otherMemory, 3000, { currency: "JPY" });

    expect((await alex.get("/balances")).balances).toEqual([
      { currency: "EUR", balanceCents: 3000 },
      { currency: "JPY", balanceCents: -1500 },
    ]);
  });

  test("list only memories that have unsettled expenses", async () => {
    const settledMemory = await createMemory(alex, { title: "Settled" });
    await addExpense(alex, settledMemory, 100);
    await settleMemory(sam, settledMemory);
    await addExpense(alex, await createMemory(alex, { title: "Open" }), 100);
    await alex.delete(`/expenses/${(await addExpense(alex, memory, 100)).id}`);

    expect(await listMemoryTitles(sam, { view: "unsettled" })).toEqual([
      "Open",
    ]);
  });
});
