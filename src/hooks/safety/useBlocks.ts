import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { getUserBlockId, type UserBlock } from "@bandi/domain";

import { QUERY_KEYS } from "../app/queryKeys";
import { useServices } from "../app/useServices";
import { useUserId } from "../app/useUserScope";

interface BlockActions {
  blockUser: (blockedUserId: string, blockedNickname: string) => Promise<void>;
  unblockUser: (block: UserBlock) => Promise<void>;
}

export function useBlocksQuery(): UseQueryResult<UserBlock[]> {
  const { users } = useServices();
  const userId = useUserId();
  return useQuery({
    queryKey: QUERY_KEYS.blocks,
    queryFn: () => users.fetchBlocks(userId),
    meta: { offlinePriority: "essential" },
  });
}

export function useBlockActions(): BlockActions {
  const { users } = useServices();
  const queryClient = useQueryClient();
  const userId = useUserId();

  return {
    async blockUser(blockedUserId, blockedNickname) {
      const id = getUserBlockId(userId, blockedUserId);
      await users.createBlock({
        id,
        userId,
        blockedUserId,
        blockedNickname,
        createdAt: Date.now(),
      });
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.blocks });
    },
    async unblockUser(block) {
      await users.deleteBlock(block.id);
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.blocks });
    },
  };
}
