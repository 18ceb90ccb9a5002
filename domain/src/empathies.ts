export interface Empathy {
  id: string;
  entryId: string;
  userId: string;
  createdAt: number;
}

export function getEmpathyId(entryId: string, userId: string): string {
  return `${entryId}_${userId}`;
}
