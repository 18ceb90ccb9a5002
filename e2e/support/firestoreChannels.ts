function getTerminationUrl(requestUrl) {
  const { origin, pathname, searchParams } = new URL(requestUrl);
  const sessionId = searchParams.get("SID");
  if (!pathname.endsWith("/Listen/channel") || !sessionId) {
    return null;
  }
  const query = new URLSearchParams({
    VER: searchParams.get("VER"),
    SID: sessionId,
    RID: "0",
    TYPE: "terminate",
  });
  return `${origin}${pathname}?${query}`;
}

/**
 * The Firestore emulator keeps the listeners of an unloaded page, and evaluates them again on
 * every write, so each launch would slow down all later tests. This sends the request with which
 * the SDK closes its channel: after each navigation, and when the returned function is called.
 */
export function trackFirestoreChannels(page) {
  const terminationUrls = new Set();
  const terminations = [];

  function terminateChannels() {
    terminationUrls.forEach((url) => terminations.push(fetch(url)));
    terminationUrls.clear();
  }

  page.on("request", (request) => {
    const terminationUrl = getTerminationUrl(request.url());
    if (terminationUrl) {
      terminationUrls.add(terminationUrl);
    }
  });
  page.on("framenavigated", terminateChannels);

  return async () => {
    await page.goto("about:blank");
    await Promise.all(terminations);
  };
}
