import type { ReactElement, ReactNode } from "react";

import { useEmpathyPrefetch } from "@/hooks/entries/useEmpathy";
import PagedList, { type PagedListProps } from "@/ui/list/PagedList";
import type { Entry } from "@bandi/domain";

import EntryCard from "./EntryCard";

function renderEntry({ item }: { item: Entry }): ReactElement {
  return <EntryCard entry={item} />;
}

export default function EntryList(
  props: Omit<PagedListProps<Entry>, "renderItem" | "skeletonShape">,
): ReactNode {
  useEmpathyPrefetch(props.query.items);
  return <PagedList skeletonShape="card" renderItem={renderEntry} {...props} />;
}
