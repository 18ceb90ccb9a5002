import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { MeditationFormValues } from "@/lib/meditationForm";
import CoverImage from "@/ui/CoverImage";
import ListGroup from "@/ui/ListGroup";
import OptionRow from "@/ui/OptionRow";
import {
  COVER_KEYS,
  GENRES_BY_KIND,
  MEDITATION_KINDS,
  MEDITATION_TOPICS,
  type MeditationKind,
} from "@bandi/domain";

export default function MeditationChoices(): ReactNode {
  const { t } = useTranslation();
  const { field: kind } = useController<MeditationFormValues, "kind">({ name: "kind" });
  const { field: genre } = useController<MeditationFormValues, "genre">({ name: "genre" });
  const { field: topic } = useController<MeditationFormValues, "topic">({ name: "topic" });
  const { field: cover } = useController<MeditationFormValues, "coverKey">({ name: "coverKey" });

  function changeKind(nextKind: MeditationKind): void {
    kind.onChange(nextKind);
    genre.onChange(GENRES_BY_KIND[nextKind][0]);
  }

  return (
    <ListGroup>
      <OptionRow
        title={t("catalogue.kind")}
        values={MEDITATION_KINDS}
        selectedValue={kind.value}
        getLabel={(value) => t(`meditation.kinds.${value}`)}
        onChange={changeKind}
      />
      <OptionRow
        title={t("catalogue.genre")}
        values={GENRES_BY_KIND[kind.value]}
        selectedValue={genre.value}
        getLabel={(value) => (value ? t(`meditation.genres.${value}`) : t("catalogue.guided"))}
        onChange={genre.onChange}
      />
      <OptionRow
        title={t("catalogue.topic")}
        values={[null, ...MEDITATION_TOPICS]}
        selectedValue={topic.value}
        getLabel={(value) => (value ? t(`catalogue.topics.${value}`) : t("common.none"))}
        onChange={topic.onChange}
      />
      <OptionRow
        title={t("catalogue.cover")}
        leading={<CoverImage coverKey={cover.value} size={44} />}
        values={COVER_KEYS}
        selectedValue={cover.value}
        getLabel={(value) => t(`catalogue.covers.${value}`)}
        onChange={cover.onChange}
      />
    </ListGroup>
  );
}
