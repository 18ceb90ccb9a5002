import type { Transaction } from "firebase-admin/firestore";

import type { NicknameReservation } from "@bandi/domain";

import { getRef } from "../common/documents";
import { createRefusal } from "../common/refusals";

/** `storedReservation` is the document that `transaction` read at `reservation.id`. */
export function reserveNickname(
  transaction: Transaction,
  storedReservation: NicknameReservation | undefined,
  reservation: NicknameReservation,
): void {
  if (storedReservation && storedReservation.userId !== reservation.userId) {
    throw createRefusal("nickname-taken", "nickname is reserved by another user");
  }
  transaction.set(getRef("nicknames", reservation.id), reservation);
}
