import { fireEvent, screen } from "@testing-library/react-native";
import times from "lodash/times";
import { RefreshControl } from "react-native";

import { ConnectionError } from "@/lib/errors";

import {
  advanceTime,
  enterText,
  getControl,
  launchApp,
  pressControls,
  runAction,
  setOnline,
} from "./support/appDriver";
import { buildComment, buildDiaryEntry, buildPost, MEMBER, NOW } from "./support/fixtures";

const POST = buildPost({ empathyCount: 3 });

function buildPosts(count) {
  return times(count, (index) => buildPost({ body: `Post ${index}`, createdAt: NOW - index - 1 }));
}

function scrollFeed(offset) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: 400, height: 10_000 },
    layoutMeasurement: { width: 400, height: 900 },
  };
  return runAction(() => fireEvent.scroll(screen.getByText("How are you today?"), { nativeEvent }));
}

describe("the feed", () => {
  it("shows a post outside the user's interests only under All", async () => {
    await launchApp({ entries: [buildPost({ hashtags: ["music"] })] });
    expect(screen.queryByText("Awake again.")).not.toBeOnTheScreen();

    await pressControls("All");

    expect(screen.getByText("Awake again.")).toBeOnTheScreen();
  });

  it("inserts a new post while the list is at its top", async () => {
    const { updateDatabase } = await launchApp();

    await runAction(() => updateDatabase({ entries: [POST] }));

    expect(screen.getByText("Awake again.")).toBeOnTheScreen();
  });

  it("offers a new post with a button while the list is scrolled", async () => {
    const posts = buildPosts(3);
    const { updateDatabase } = await launchApp({ entries: posts });
    await scrollFeed(100);

    await runAction(() => updateDatabase({ entries: [POST, ...posts] }));

    expect(getControl("New posts")).toBeOnTheScreen();
    expect(screen.queryByText("Awake again.")).not.toBeOnTheScreen();
  });

  it("reloads on a pull to refresh", async () => {
    const { entries } = await launchApp();
    entries.fetchEntryPage.mockResolvedValue({ items: [POST], nextCursor: null });

    await runAction(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"));

    expect(screen.getByText("Awake again.")).toBeOnTheScreen();
  });

  it("advances a post's relative time", async () => {
    await launchApp({ entries: [buildPost({ createdAt: NOW - 58 * 60_000 })] });

    await advanceTime(120_000);

    expect(screen.getByText("Calm · 1 h ago")).toBeOnTheScreen();
  });

  it("opens a hashtag's feed, where the hashtag can be followed", async () => {
    await launchApp({
      entries: [POST, buildPost({ body: "A song", hashtags: ["sleep", "music"] })],
    });

    await pressControls("#music", "Follow");

    expect(screen.getByTestId("entry-card")).toHaveTextContent(/A song/);
    expect(getControl("Following")).toBeOnTheScreen();
  });
});

describe("an empathy", () => {
  it("shows before the server replies", async () => {
    const { empathies } = await launchApp({ entries: [POST] });
    empathies.setHasEmpathy.mockReturnValue(new Promise(() => {}));

    await pressControls("I feel this too · 3");

    expect(getControl("I feel this too · 4")).toBeChecked();
    expect(empathies.setHasEmpathy).toHaveBeenCalledWith(MEMBER.id, POST.id, true);
  });

  it("is reverted without a connection", async () => {
    await launchApp({ entries: [POST] });
    await setOnline(false);

    await pressControls("I feel this too · 3");

    expect(getControl("I feel this too · 3")).not.toBeChecked();
    expect(screen.getByText("Needs a connection")).toBeOnTheScreen();
  });

  it("does not show on a recycled card of the next page", async () => {
    await launchApp({ entries: [POST, ...buildPosts(35)] });
    await pressControls("I feel this too · 3");

    await scrollFeed(3000);
    await scrollFeed(6000);

    expect(screen.getByText("Post 30")).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox", { checked: true })).not.toBeOnTheScreen();
  });
});

describe("the user's own entry", () => {
  it("leaves the feed when it is locked", async () => {
    await launchApp({ entries: [buildDiaryEntry({ isLocked: false })] });

    await pressControls("Post options", "Lock");

    expect(screen.getByText("No posts yet — write the first one")).toBeOnTheScreen();
  });

  it("is shared only after a confirmation", async () => {
    const { callables } = await launchApp({ entries: [buildDiaryEntry()] });

    await pressControls("Profile", "Post options", "Unlock and share");
    expect(callables.setEntryLock).not.toHaveBeenCalled();
    await pressControls("Share", "Feed");

    expect(screen.getByText("A private line.")).toBeOnTheScreen();
  });

  it("is deleted from its detail screen", async () => {
    await launchApp({ entries: [buildDiaryEntry({ isLocked: false })] });

    await pressControls("A private line.", "Post options", "Delete", "Delete");

    expect(screen.getByText("Deleted. 10 watts were taken back.")).toBeOnTheScreen();
    expect(screen.getByText("No posts yet — write the first one")).toBeOnTheScreen();
  });
});

describe("an open post", () => {
  const ownComment = buildComment(POST, { authorId: MEMBER.id });

  async function openPost(comments = []) {
    const services = await launchApp({
      entries: [{ ...POST, commentCount: comments.length }],
      comments,
    });
    await pressControls("Awake again.");
    return services;
  }

  it("says when it is no longer available, and leaves the cached feed", async () => {
    const { updateDatabase } = await openPost();

    await runAction(() => updateDatabase({ entries: [] }));
    expect(screen.getByText("This post is no longer available")).toBeOnTheScreen();
    await pressControls("Go back");

    expect(screen.getByText("No posts yet — write the first one")).toBeOnTheScreen();
  });

  it("shows a sent comment and empties the field", async () => {
    await openPost();
    await enterText("Say something kind…", "Same here");

    await pressControls("Send");

    expect(screen.getByTestId("comment")).toHaveTextContent(/Same here/);
    expect(screen.getByLabelText("Say something kind…")).toHaveDisplayValue("");
  });

  it("sends a comment under the same id after a lost reply", async () => {
    const { callables } = await openPost();
    callables.addComment.mockRejectedValueOnce(new ConnectionError("lost reply"));
    await enterText("Say something kind…", "Same here");

    await pressControls("Send", "Send");

    const [firstCall, secondCall] = callables.addComment.mock.calls;
    expect(secondCall).toEqual(firstCall);
    expect(screen.getByText("+2 watts for your kind words")).toBeOnTheScreen();
  });

  it("loads another user's comment when the live count rises", async () => {
    const { updateDatabase } = await openPost();

    await runAction(() =>
      updateDatabase({ entries: [{ ...POST, commentCount: 1 }], comments: [buildComment(POST)] }),
    );

    expect(screen.getByText("Thinking of you.")).toBeOnTheScreen();
  });

  it("edits the user's own comment", async () => {
    const { comments } = await openPost([ownComment]);
    await pressControls("Comment options", "Edit");
    await runAction(() =>
      fireEvent.changeText(screen.getByDisplayValue(ownComment.body), "Edited"),
    );

    await pressControls("Save");

    expect(comments.updateCommentBody).toHaveBeenCalledWith(ownComment.id, "Edited");
    expect(screen.getByText("Edited")).toBeOnTheScreen();
  });

  it("deletes the user's own comment", async () => {
    await openPost([ownComment]);

    await pressControls("Comment options", "Delete", "Delete");

    expect(screen.getByText("No comments yet")).toBeOnTheScreen();
  });
});

it("marks a new comment as unread until Activity is opened", async () => {
  const { updateDatabase } = await launchApp();
  await runAction(() => updateDatabase({ comments: [buildComment(buildDiaryEntry())] }));

  await pressControls("Activity, new comments");
  expect(getControl("Thinking of you.")).toHaveTextContent(/New/);
  await pressControls("Back");

  expect(getControl("Activity")).toBeOnTheScreen();
});
