function subscribe(listener) {
  const controller = new AbortController();
  const { signal } = controller;
  const reportState = () => listener(navigator.onLine);
  addEventListener("online", reportState, { signal });
  addEventListener("offline", reportState, { signal });
  reportState();
  return () => controller.abort();
}

export const network = { subscribe };
