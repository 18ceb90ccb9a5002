import { orderBy, times } from "lodash";

import { getButton, getHeading, getText, pressButton } from "./support/controls";
import { readDocument, updateDocument } from "./support/database";
import { getTimestampDaysAgo } from "./support/dates";
import { getCard, getCards, openEntry } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp, readStorage, waitForFeed, waitUntilStored } from "./support/lifecycle";
import { readBodiesUntil, readDrawnBodies, scrollList } from "./support/lists";
import { createEntries, createEntry, createUniqueName, createUser } from "./support/testData";

function createPosts(author, hashtags, postCount) {
  return createEntries(
    author,
    times(postCount, () => ({ hashtags })),
  );
}

test("acceptance 4: a tapped hashtag lists only the posts that have it", async ({
  page,
  user,
  author,
}) => {
  const [music, love] = [createUniqueName("music"), createUniqueName("love")];
  const [musicPost, , otherMusicPost] = await createEntries(author, [
    { hashtags: [music, ...user.interests] },
    { hashtags: [love, ...user.interests] },
    { hashtags: [music] },
  ]);
  await launchApp(page, user);

  await pressButton(getCard(page, musicPost.body), `#${music}`);

  await expect(getHeading(page, `#${music}`)).toBeVisible();
  await expect.poll(() => readDrawnBodies(page)).toEqual([musicPost.body, otherMusicPost.body]);
});

test("following a hashtag adds its posts to My interests", async ({ page, user, author }) => {
  const hashtag = createUniqueName("walks");
  const [listedPost, otherPost] = await createEntries(author, [
    { hashtags: [hashtag, ...user.interests] },
    { hashtags: [hashtag] },
  ]);
  await launchApp(page, user);
  await expect.poll(() => readDrawnBodies(page)).toEqual([listedPost.body]);
  await pressButton(page, `#${hashtag}`);

  await pressButton(page, "Follow");

  await expect(getButton(page, "Following")).toBeEnabled();
  await pressButton(page, "Back");
  await waitForFeed(page);
  await expect.poll(() => readDrawnBodies(page)).toEqual([listedPost.body, otherPost.body]);
});

test("unfollowing a hashtag removes it from the interests", async ({ page, post }) => {
  const follower = await createUser({ interests: [...post.hashtags, createUniqueName("tag")] });
  await launchApp(page, follower);
  await pressButton(page, `#${post.hashtags[0]}`);

  await pressButton(page, "Following");

  await expect(getButton(page, "Follow")).toBeEnabled();
  expect(await readDocument("users", follower.id)).toMatchObject({
    interests: [follower.interests[1]],
  });
});

test("45 posts with one createdAt in two chunks of interests show once each while more arrive", async ({
  page,
  author,
}) => {
  const interests = times(31, () => createUniqueName("tag"));
  const hashtagLists = [[interests[0]], [interests[30]], [interests[0], interests[30]]];
  const createdAt = getTimestampDaysAgo(200);
  const posts = await createEntries(
    author,
    times(45, (index) => ({ createdAt, hashtags: hashtagLists[index % 3] })),
  );
  const expectedBodies = orderBy(posts, "id", "desc").map(({ body }) => body);
  await launchApp(page, await createUser({ interests }));
  await expect(getCard(page, expectedBodies[0])).toBeVisible();

  const newPosts = await createPosts(author, [interests[0]], 3);
  await expect(getCard(page, newPosts[0].body)).toBeVisible();

  expect(await readBodiesUntil(page, expectedBodies.at(-1))).toEqual([
    ...newPosts.map(({ body }) => body),
    ...expectedBodies,
  ]);
});

test("a scrolled feed offers a new post without moving what is being read", async ({
  page,
  user,
  author,
}) => {
  const posts = await createPosts(author, user.interests, 10);
  const cardInView = getCard(page, posts[3].body);
  await launchApp(page, user);
  await scrollList(getCards(page));
  await expect(cardInView).toBeInViewport();
  const initialBox = await cardInView.boundingBox();

  const newPost = await createEntry(author, { hashtags: user.interests });

  await expect(getButton(page, "New posts")).toBeVisible();
  expect(await cardInView.boundingBox()).toEqual(initialBox);
  await pressButton(page, "New posts");
  await expect(getCard(page, newPost.body)).toBeInViewport();
});

for (const { description, changes } of [
  { description: "locked", changes: { isLocked: true } },
  { description: "hidden", changes: { status: "hidden" } },
  { description: "deleted", changes: { status: "deleted" } },
]) {
  test(`an open post that is ${description} becomes unavailable and leaves the cache`, async ({
    page,
    user,
    post,
  }) => {
    await launchApp(page, user);
    await openEntry(page, post.body);
    await waitUntilStored(page, post.body);

    await updateDocument("entries", post.id, changes);

    await expect(getText(page, "This post is no longer available")).toBeVisible();
    await pressButton(page, "Go back");
    await expect(getText(page, "No posts yet — write the first one")).toBeVisible();
    await expect.poll(() => readStorage(page)).not.toContain(post.body);
  });
}
