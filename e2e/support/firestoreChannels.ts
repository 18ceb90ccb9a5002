// The Firestore emulator evaluates a listener on every write until its target is removed, even
// after its channel has closed. Without this clean-up, each launch would slow down all later tests.

import type { Page, Request } from "@playwright/test";

interface Channel {
  endpoint: string;
  sessionId: string;
  messages: { database: string; addTarget?: { targetId: number }; removeTarget?: number }[];
}

/** Keeps the SDK from closing its channel, which would then refuse the removals. */
function disableBeacons() {
  navigator.sendBeacon = () => true;
}

function recordRequest(channels: Channel[], request: Request) {
  const url = new URL(request.url());
  if (!url.pathname.endsWith("/Listen/channel")) {
    return;
  }
  const sessionId = url.searchParams.get("SID") ?? "";
  // Only the request that opens a channel has no session id.
  if (!sessionId) {
    channels.push({ endpoint: `${url.origin}${url.pathname}`, sessionId, messages: [] });
  }
  const channel =
    channels.findLast((candidate) => candidate.sessionId === sessionId) ??
    channels.findLast((candidate) => !candidate.sessionId);
  if (!channel) {
    return;
  }
  channel.sessionId = sessionId;
  const form = new URLSearchParams(request.postData() ?? "");
  for (let index = 0; index < Number(form.get("count")); index += 1) {
    channel.messages[Number(form.get("ofs")) + index] = JSON.parse(
      String(form.get(`req${index}___data__`)),
    );
  }
}

/** Repeats `messages`, as the last ones may not have arrived. The emulator skips those it has. */
async function removeTargets({ endpoint, sessionId, messages }: Channel) {
  const removedIds = messages.map(({ removeTarget }) => removeTarget);
  const removals = messages
    .filter(({ addTarget }) => addTarget && !removedIds.includes(addTarget.targetId))
    .map(({ database, addTarget }) => ({ database, removeTarget: addTarget?.targetId }));
  const allMessages = [...messages, ...removals];
  const body = new URLSearchParams({ count: String(allMessages.length), ofs: "0" });
  allMessages.forEach((message, index) =>
    body.set(`req${index}___data__`, JSON.stringify(message)),
  );
  const query = new URLSearchParams({ VER: "8", SID: sessionId, RID: "0", AID: "0" });
  await fetch(`${endpoint}?${query}`, { method: "POST", body });
}

/** Removes the listeners of `page` after each navigation. The returned function unloads `page`. */
export function trackFirestoreChannels(page: Page) {
  const channels: Channel[] = [];
  const pendingTasks: Promise<unknown>[] = [page.addInitScript(disableBeacons)];

  page.on("request", (request) => recordRequest(channels, request));
  page.on("framenavigated", () => {
    const openChannels = channels.splice(0).filter(({ sessionId }) => sessionId);
    pendingTasks.push(...openChannels.map(removeTargets));
  });

  return async () => {
    await page.goto("about:blank");
    await Promise.all(pendingTasks);
  };
}
