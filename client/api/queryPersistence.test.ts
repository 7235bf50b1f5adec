import { dehydrate } from "@tanstack/react-query";

import { queryClient } from "@/api/queryClient";
import { serializeCache, STARTUP_QUERY_OPTIONS } from "@/api/queryPersistence";

function serializeCurrentCache() {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  return serializeCache({ timestamp: 0, buster: "", clientState });
}

it("omits the error of a failed refetch, which holds the token", () => {
  queryClient.setQueryData(["profile"], { name: "Ayesha" });
  const error = Object.assign(new Error(), { headers: { Authorization: "Bearer secret" } });
  queryClient
    .getQueryCache()
    .find({ queryKey: ["profile"] })
    ?.setState({ error, fetchFailureReason: error });

  expect(serializeCurrentCache()).not.toContain("secret");
});

it("drops the oldest queries when the cache is too large to store", () => {
  queryClient.setQueryData(["older"], "a".repeat(500_000), { updatedAt: 1 });
  queryClient.setQueryData(["newer"], "b".repeat(500_000), { updatedAt: 2 });

  const { queries } = JSON.parse(serializeCurrentCache()).clientState;

  expect(queries).toMatchObject([{ queryKey: ["newer"] }]);
});

it("keeps an older query that the app needs to start offline", () => {
  queryClient.setQueryDefaults(["startup"], STARTUP_QUERY_OPTIONS);
  queryClient.setQueryData(["startup"], "a".repeat(500_000), { updatedAt: 1 });
  queryClient.setQueryData(["newer"], "b".repeat(500_000), { updatedAt: 2 });

  const { queries } = JSON.parse(serializeCurrentCache()).clientState;

  expect(queries).toMatchObject([{ queryKey: ["startup"] }]);
});

it("stores only the first pages of a list", () => {
  queryClient.setQueryData(["list"], { pages: [1, 2, 3, 4], pageParams: [{}, "a", "b", "c"] });

  const [query] = JSON.parse(serializeCurrentCache()).clientState.queries;

  expect(query.state.data).toEqual({ pages: [1, 2, 3], pageParams: [{}, "a", "b"] });
});
