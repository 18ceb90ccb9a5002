import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { containsCrisisPhrase } from "@/lib/crisisPhrases";
import type { EntryDraft } from "@/lib/entryDrafts";

import CrisisHelpCard from "../safety/CrisisHelpCard";
import CrisisHelpLink from "../safety/CrisisHelpLink";

/** The check runs on the phone. Its result is never stored or sent. */
export default function ComposerHelp(): ReactNode {
  const body = useWatch<EntryDraft, "body">({ name: "body" });
  return containsCrisisPhrase(body) ? <CrisisHelpCard /> : <CrisisHelpLink />;
}
