import type { Auth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import type { WebStorage } from "redux-persist";

import { FUNCTIONS_REGION } from "@bandi/domain";

import { AuthService } from "./AuthService";
import { type CallFunction, createFunctionCaller } from "./callFunction";
import { CommentRepository } from "./CommentRepository";
import { EmpathyRepository } from "./EmpathyRepository";
import { EntryRepository } from "./EntryRepository";
import { MeditationRepository } from "./MeditationRepository";
import { ModerationRepository } from "./ModerationRepository";
import { UserRepository } from "./UserRepository";

export interface FirebaseServices {
  auth: AuthService;
  callFunction: CallFunction;
  comments: CommentRepository;
  empathies: EmpathyRepository;
  entries: EntryRepository;
  meditations: MeditationRepository;
  moderation: ModerationRepository;
  users: UserRepository;
}

export function createFirebaseServices(auth: Auth, storage: WebStorage): FirebaseServices {
  const firestore = getFirestore(auth.app);
  return {
    auth: new AuthService(auth, storage),
    callFunction: createFunctionCaller(getFunctions(auth.app, FUNCTIONS_REGION)),
    comments: new CommentRepository(firestore),
    empathies: new EmpathyRepository(firestore),
    entries: new EntryRepository(firestore),
    meditations: new MeditationRepository(firestore),
    moderation: new ModerationRepository(firestore),
    users: new UserRepository(firestore),
  };
}
