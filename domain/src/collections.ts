import type { Comment } from "./comments";
import type { Empathy } from "./empathies";
import type { Entry, Tombstone } from "./entries";
import type { Hashtag } from "./hashtags";
import type { Meditation, MeditationAudio, Unlock } from "./meditations";
import type { NicknameReservation } from "./nicknames";
import type { Purchase } from "./purchases";
import type { HiddenTarget, Report } from "./reports";
import type { Session } from "./sessions";
import type { UserBlock } from "./userBlocks";
import type { AccountFlags, DeletedAccount, User } from "./users";
import type { WattTransaction } from "./watts";

/** The document type of each Firestore collection. Every document stores its own id as `id`. */
export interface Collections {
  accountFlags: AccountFlags;
  comments: Comment | Tombstone;
  deletedAccounts: DeletedAccount;
  empathies: Empathy;
  entries: Entry | Tombstone;
  hashtags: Hashtag;
  hiddenTargets: HiddenTarget;
  meditationAudio: MeditationAudio;
  meditations: Meditation;
  nicknames: NicknameReservation;
  purchases: Purchase;
  reports: Report;
  sessions: Session;
  unlocks: Unlock;
  userBlocks: UserBlock;
  users: User;
  wattTransactions: WattTransaction;
}

export type CollectionName = keyof Collections;
