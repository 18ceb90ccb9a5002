import type { TFunction } from "i18next";
import { ZodError } from "zod";

import { DiaryFileError } from "@/lib/diaryTransfer/types";
import { CancellationError, ConnectionError, RefusalError } from "@/lib/errors";

import { validation } from "./en/errors";

function isValidationCode(code: string): code is keyof typeof validation {
  return code in validation;
}

export function getValidationMessage(code: string | undefined, t: TFunction): string | undefined {
  if (code === undefined) {
    return undefined;
  }
  return isValidationCode(code) ? t(`validation.${code}`) : t("errors.invalidValue");
}

/** The user's wording for `error`. Undefined where there is no error, or the user cancelled. */
export function getErrorMessage(error: unknown, t: TFunction): string | undefined {
  if (!error || error instanceof CancellationError) {
    return undefined;
  }
  if (error instanceof ConnectionError) {
    return t("errors.connection");
  }
  if (error instanceof RefusalError) {
    return t(`refusals.${error.reason}`);
  }
  if (error instanceof DiaryFileError) {
    return t(`transfer.fileErrors.${error.reason}`, { ...error.details });
  }
  if (error instanceof ZodError) {
    return getValidationMessage(error.issues[0]?.message, t);
  }
  return t("errors.unexpected");
}
