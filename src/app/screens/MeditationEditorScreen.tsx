import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import MeditationForm from "@/components/moderation/MeditationForm";
import { useMeditation } from "@/hooks/meditations/useCatalogue";
import { useMeditationAudio } from "@/hooks/meditations/useMeditationAudio";
import { createBlankFormValues, createFormValues } from "@/lib/meditationForm";
import { createId } from "@/services/device/ids";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import QueryFallback from "@/ui/states/QueryFallback";

import type { RootStackScreenProps } from "../navigation/types";

function StoredMeditationForm({ meditationId }: { meditationId: string }): ReactNode {
  const meditation = useMeditation(meditationId);
  const audioQuery = useMeditationAudio(meditationId);
  // The form takes its values once, so it must not start from an outdated copy.
  const isCurrent = audioQuery.isFetchedAfterMount || !audioQuery.isFetching;

  if (meditation && audioQuery.data && isCurrent) {
    return <MeditationForm defaultValues={createFormValues(meditation, audioQuery.data)} />;
  }
  return (
    <ScrollContent>
      <QueryFallback query={audioQuery} skeletonShape="row" />
    </ScrollContent>
  );
}

export default function MeditationEditorScreen({
  route,
}: RootStackScreenProps<"MeditationEditor">): ReactNode {
  const { t } = useTranslation();
  const [newMeditationId] = useState(createId);

  return (
    <Screen title={route.params ? t("catalogue.edit") : t("catalogue.add")}>
      {route.params ? (
        <StoredMeditationForm meditationId={route.params.meditationId} />
      ) : (
        <MeditationForm defaultValues={createBlankFormValues(newMeditationId)} />
      )}
    </Screen>
  );
}
