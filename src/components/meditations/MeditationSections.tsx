import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useNow } from "@/hooks/app/useClock";
import { getDayPeriod, suggestForDayPeriod } from "@/lib/meditationSuggestions";
import HorizontalScroller from "@/ui/HorizontalScroller";
import SectionHeading from "@/ui/SectionHeading";
import EmptyState from "@/ui/states/EmptyState";
import { GAP } from "@/ui/theme/metrics";
import type { Meditation, MeditationKind } from "@bandi/domain";

import FeaturedMeditation from "./FeaturedMeditation";
import MeditationTile from "./MeditationTile";

const SECTIONS = ["daily", "deep", "sleep"] as const;

const SECTION_BY_KIND: Record<MeditationKind, (typeof SECTIONS)[number]> = {
  daily: "daily",
  deep: "deep",
  sleep: "sleep",
  music: "sleep",
  nature: "sleep",
};

interface Props {
  meditations: Meditation[];
  isUnlocked: (meditation: Meditation) => boolean;
}

export default function MeditationSections({ meditations, isUnlocked }: Props): ReactNode {
  const { t } = useTranslation();
  const dayPeriod = getDayPeriod(new Date(useNow()).getHours());
  const suggestion = suggestForDayPeriod(meditations.filter(isUnlocked), dayPeriod);
  const sections = SECTIONS.map((name) => ({
    name,
    items: meditations.filter(({ kind }) => SECTION_BY_KIND[kind] === name),
  })).filter(({ items }) => items.length > 0);

  if (sections.length === 0) {
    return <EmptyState coverKey="dusk" title={t("meditation.empty")} />;
  }
  return (
    <>
      {suggestion && (
        <FeaturedMeditation
          meditation={suggestion}
          caption={t(`meditation.dayPeriods.${dayPeriod}`)}
        />
      )}
      {sections.map(({ name, items }) => (
        <Fragment key={name}>
          <SectionHeading
            title={t(`meditation.sections.${name}.title`)}
            description={t(`meditation.sections.${name}.description`)}
          />
          <HorizontalScroller gap={GAP}>
            {items.map((meditation) => (
              <MeditationTile
                key={meditation.id}
                meditation={meditation}
                isUnlocked={isUnlocked(meditation)}
              />
            ))}
          </HorizontalScroller>
        </Fragment>
      ))}
    </>
  );
}
