import type { ReactNode } from "react";

import EntryForm from "@/components/composer/EntryForm";
import { useEntry } from "@/hooks/entries/useEntry";
import { NEW_ENTRY_DRAFT_KEY } from "@/store/slices/draftsSlice";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import QueryFallback from "@/ui/states/QueryFallback";

import type { RootStackScreenProps } from "../navigation/types";

export default function ComposerScreen({ route }: RootStackScreenProps<"Composer">): ReactNode {
  const entryId = route.params?.entryId ?? null;
  const { entry, query } = useEntry(entryId);

  if (entry === undefined) {
    return (
      <Screen navigationButton="close">
        <ScrollContent>
          <QueryFallback query={query} skeletonShape="card" />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <EntryForm
      draftKey={entryId ?? NEW_ENTRY_DRAFT_KEY}
      entry={entry}
      preset={route.params?.preset}
    />
  );
}
