import * as z from "zod";

/** A calendar date as `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;

/** For the server only: Hermes does not support named time zones on every phone. */
export function getDateInTimeZone(timestamp: number, timeZone: string): LocalDate {
  // The Swedish short date format is ISO 8601.
  return new Date(timestamp).toLocaleDateString("sv-SE", { timeZone });
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    getDateInTimeZone(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Epoch milliseconds. */
export const timestampSchema = z.int().nonnegative();
export const localDateSchema = z.iso.date();
export const timeZoneSchema = z.string().refine(isKnownTimeZone, "expected an IANA time zone name");
