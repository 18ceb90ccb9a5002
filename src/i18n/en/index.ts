import * as account from "./account";
import * as common from "./common";
import * as community from "./community";
import * as diary from "./diary";
import * as errors from "./errors";
import * as help from "./help";
import * as meditation from "./meditation";
import * as transfer from "./transfer";

export default {
  ...account,
  ...common,
  ...community,
  ...diary,
  ...errors,
  ...help,
  ...meditation,
  ...transfer,
};
