import { auth } from "../common/firebase";
import { hasErrorCode } from "../common/hasErrorCode";

/** Returns false if the Firebase Authentication user was already deleted. */
export async function deleteAuthUser(userId: string): Promise<boolean> {
  try {
    await auth.deleteUser(userId);
    return true;
  } catch (error) {
    if (hasErrorCode(error, "auth/user-not-found")) {
      return false;
    }
    throw error;
  }
}
