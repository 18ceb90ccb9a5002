export interface UserBlock {
  id: string;
  userId: string;
  blockedUserId: string;
  blockedNickname: string;
  createdAt: number;
}

export function getUserBlockId(userId: string, blockedUserId: string): string {
  return `${userId}_${blockedUserId}`;
}
