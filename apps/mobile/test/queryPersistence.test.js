import { TRANSIENT_QUERY_OPTIONS } from "#utils/queryPersistence";
import { NO_RESPONSE } from "./support/apiStub";
import { advanceTime, startDataLayer } from "./support/dataLayer";
import { ME } from "./support/fixtures";

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

async function restoreCache(phone) {
  await advanceTime(10_000);
  const { queryClient } = await phone.restart();
  return queryClient;
}

async function startWithOversizedCache() {
  const phone = await startDataLayer();
  phone.queryClient.setQueryData(["today"], { streak: 3 }, { updatedAt: 1 });
  for (let index = 2; index <= 100; index += 1) {
    phone.queryClient.setQueryData(["memories", index], "愛".repeat(20_000), {
      updatedAt: index,
    });
  }
  return phone;
}

test("only the first page of a list is restored", async () => {
  const phone = await startDataLayer();
  phone.queryClient.setQueryData(["memories"], {
    pages: ["first", "second"],
    pageParams: [null, "cursor"],
  });
  const cache = await restoreCache(phone);
  expect(cache.getQueryData(["memories"])).toEqual({
    pages: ["first"],
    pageParams: [null],
  });
});

test("a search is not restored", async () => {
  const phone = await startDataLayer();
  await phone.queryClient.fetchQuery({
    queryKey: ["memories", "lake"],
    queryFn: () => ["result"],
    ...TRANSIENT_QUERY_OPTIONS,
  });
  const cache = await restoreCache(phone);
  expect(cache.getQueryData(["memories", "lake"])).toBeUndefined();
});

test("data whose last refetch failed is restored", async () => {
  const phone = await startDataLayer({ routes: { "GET /today": NO_RESPONSE } });
  phone.queryClient.setQueryData(["today"], { streak: 3 }, { updatedAt: 1 });
  phone.mountQuery("today");
  const cache = await restoreCache(phone);
  expect(phone.queryClient.getQueryState(["today"]).status).toBe("error");
  expect(cache.getQueryData(["today"])).toEqual({ streak: 3 });
});

test("the cache is restored after an app update", async () => {
  const phone = await startDataLayer();
  phone.queryClient.setQueryData(["today"], { streak: 3 });
  phone.services.config.appVersion = "2.0.0";
  const cache = await restoreCache(phone);
  expect(cache.getQueryData(["today"])).toEqual({ streak: 3 });
});

test("the stored cache fits an Android row, also in three-byte characters", async () => {
  const phone = await startWithOversizedCache();
  await advanceTime(10_000);
  const storedCache = await phone.services.storage.getItem(`queries:${ME.id}`);
  expect(storedCache).toContain("愛");
  expect(Buffer.byteLength(storedCache)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test("an oversized cache keeps Today and the most recent reads", async () => {
  const cache = await restoreCache(await startWithOversizedCache());
  expect(cache.getQueryData(["today"])).toEqual({ streak: 3 });
  expect(cache.getQueryData(["memories", 100])).toBeDefined();
  expect(cache.getQueryData(["memories", 2])).toBeUndefined();
});

test("a write that was scheduled before a sign-out is not stored after it", async () => {
  const phone = await startDataLayer();
  phone.queryClient.setQueryData(["today"], { streak: 3 });
  phone.stop();
  await phone.clearCaches();
  await advanceTime(10_000);
  expect(await phone.services.storage.getAllKeys()).toEqual([]);
});
