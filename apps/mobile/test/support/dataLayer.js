import {
  focusManager,
  onlineManager,
  QueryObserver,
} from "@tanstack/react-query";
import { createDataLayer } from "#utils/dataLayer";
import { stubApi } from "./apiStub";
import { createFakeServices } from "./fakeServices";
import { ME } from "./fixtures";

const startedLayers = [];

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

afterEach(stopDataLayers);

export function stopDataLayers() {
  startedLayers.splice(0).forEach((layer) => layer.stop());
  jest.clearAllTimers();
}

/** Advances the fake timers and runs every promise callback that becomes due. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts a session's data layer without React, on fake timers. */
export async function startDataLayer(options = {}) {
  const { me = ME, routes = {}, services = createFakeServices() } = options;
  const { listRequests } = stubApi(routes);
  const onSessionEnd = jest.fn();
  const session = { token: "session-token", userId: me.id };
  const layer = createDataLayer({ services, session, onSessionEnd });
  layer.queryClient.setQueryData(["me"], me);
  await layer.start();
  startedLayers.push(layer);

  return {
    ...layer,
    routes,
    services,
    listRequests,
    onSessionEnd,
    listEntries: () => layer.outbox.store.getState().entries,
    /** Mounts a query of `/resource` as a screen would, and returns its unmount function. */
    mountQuery: (resource) =>
      new QueryObserver(layer.queryClient, {
        queryKey: [resource],
        queryFn: async () => (await layer.api.get(`/${resource}`)).data,
      }).subscribe(() => {}),
    restart(changes) {
      layer.stop();
      return startDataLayer({ me, routes, services, ...changes });
    },
  };
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/** A write to the note `id`. */
export function buildWrite(method, id, changes) {
  return {
    kind: "note",
    label: "Note",
    method,
    url: `/notes/${id}`,
    body: {},
    resources: ["notes"],
    recordKey: id,
    isCreate: method === "POST",
    ...changes,
  };
}
