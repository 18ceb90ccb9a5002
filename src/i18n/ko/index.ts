import type en from "../en";
import * as account from "./account";
import * as common from "./common";
import * as community from "./community";
import * as diary from "./diary";
import * as errors from "./errors";
import * as help from "./help";
import * as meditation from "./meditation";
import * as transfer from "./transfer";

/** The English keys without their singular forms, which Korean does not have. */
type KoreanTexts<Texts> = {
  [Key in keyof Texts as Exclude<Key, `${string}_one`>]: Texts[Key] extends string | string[]
    ? Texts[Key]
    : KoreanTexts<Texts[Key]>;
};

export default {
  ...account,
  ...common,
  ...community,
  ...diary,
  ...errors,
  ...help,
  ...meditation,
  ...transfer,
} satisfies KoreanTexts<typeof en>;
