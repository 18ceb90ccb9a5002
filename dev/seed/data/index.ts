import type { SeedUser } from "../seedTypes";
import { BORI } from "./bori";
import { DALPAENGI } from "./dalpaengi";
import { JUNIPER } from "./juniper";
import { MINA } from "./mina";
import { MODERATOR } from "./moderator";
import { MOSS } from "./moss";
import { NIGHT_SHIFT } from "./nightShift";
import { PAPER_BOAT } from "./paperBoat";
import { RADIO } from "./radio";
import { SAEBYEOK } from "./saebyeok";
import { SUNNY } from "./sunny";
import { THEO } from "./theo";

/** All of these people and their texts are invented. */
export const SEED_USERS: SeedUser[] = [
  MINA,
  MOSS,
  MODERATOR,
  PAPER_BOAT,
  JUNIPER,
  NIGHT_SHIFT,
  THEO,
  SAEBYEOK,
  BORI,
  DALPAENGI,
  RADIO,
  SUNNY,
];

export function getSeedUser(userId: string): SeedUser {
  const seedUser = SEED_USERS.find(({ id }) => id === userId);
  if (!seedUser) {
    throw new Error(`userId "${userId}" is not in SEED_USERS`);
  }
  return seedUser;
}
