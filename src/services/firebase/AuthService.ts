import {
  type Auth,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type User as AuthUser,
} from "firebase/auth";
import noop from "lodash/noop";
import type { WebStorage } from "redux-persist";

import { ConnectionError, isRefusal } from "@/lib/errors";

import type { CredentialProvider, Unsubscribe } from "../Services";
import { sendRequest } from "./sendRequest";

const LAST_USER_ID_KEY = "lastUserId";

export interface EmailCredentials {
  email: string;
  password: string;
}

export class AuthService {
  constructor(
    private readonly auth: Auth,
    private readonly storage: WebStorage,
  ) {}

  /**
   * Firebase reports a stored sign-in only after a network request. So that a launch does not wait
   * for that, `listener` first gets the user who was last signed in.
   */
  subscribeToUserId(listener: (userId: string | null) => void): Unsubscribe {
    let isStoredIdNeeded = true;
    this.storage.getItem(LAST_USER_ID_KEY).then((lastUserId) => {
      if (lastUserId && isStoredIdNeeded) {
        listener(lastUserId);
      }
    }, noop);

    const unsubscribe = onAuthStateChanged(this.auth, (user) => {
      isStoredIdNeeded = false;
      this.storage.setItem(LAST_USER_ID_KEY, user?.uid ?? "").catch(noop);
      listener(user?.uid ?? null);
    });
    return () => {
      isStoredIdNeeded = false;
      unsubscribe();
    };
  }

  async signInWithEmail({ email, password }: EmailCredentials): Promise<void> {
    await sendRequest(() => signInWithEmailAndPassword(this.auth, email, password));
  }

  async signUpWithEmail({ email, password }: EmailCredentials): Promise<void> {
    await sendRequest(() => createUserWithEmailAndPassword(this.auth, email, password));
  }

  async signInWithProvider(provider: CredentialProvider): Promise<void> {
    const { credential } = await provider.requestCredential();
    await sendRequest(() => signInWithCredential(this.auth, credential));
  }

  /** Also succeeds for an unknown `email`, so that the result does not reveal who has an account. */
  async sendPasswordReset(email: string, language: string): Promise<void> {
    this.auth.languageCode = language;
    try {
      await sendRequest(() => sendPasswordResetEmail(this.auth, email));
    } catch (error) {
      if (!isRefusal(error, "wrong-credentials")) {
        throw error;
      }
    }
  }

  signOut(): Promise<void> {
    return signOut(this.auth);
  }

  isLinkedToProvider({ name }: CredentialProvider): boolean {
    const linkedProviders = this.auth.currentUser?.providerData ?? [];
    return linkedProviders.some(({ providerId }) => providerId === `${name}.com`);
  }

  async reauthenticateWithPassword(password: string): Promise<void> {
    const user = this.getAuthUser();
    const credential = EmailAuthProvider.credential(user.email ?? "", password);
    await sendRequest(() => reauthenticateWithCredential(user, credential));
  }

  async reauthenticateAndRevokeProvider(provider: CredentialProvider): Promise<void> {
    const user = this.getAuthUser();
    const { credential, revoke } = await provider.requestCredential();
    await sendRequest(() => reauthenticateWithCredential(user, credential));
    await sendRequest(async () => revoke?.(await user.getIdToken()));
  }

  private getAuthUser(): AuthUser {
    if (!this.auth.currentUser) {
      throw new ConnectionError("auth.currentUser is null: the stored sign-in is still loading");
    }
    return this.auth.currentUser;
  }
}
