import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import OfflineNotice from "@/components/common/OfflineNotice";
import SoundRow from "@/components/meditations/SoundRow";
import SleepTimerControl from "@/components/player/SleepTimerControl";
import BalanceButton from "@/components/watts/BalanceButton";
import { useCatalogue } from "@/hooks/meditations/useCatalogue";
import Chip from "@/ui/Chip";
import HorizontalScroller from "@/ui/HorizontalScroller";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import EmptyState from "@/ui/states/EmptyState";
import QueryFallback from "@/ui/states/QueryFallback";
import { type Genre, GENRES } from "@bandi/domain";

export default function SoundsScreen(): ReactNode {
  const { t } = useTranslation();
  const { meditations, isUnlocked, query } = useCatalogue();
  const [selectedGenre, setSelectedGenre] = useState<Genre | null>(null);
  const sounds = meditations?.filter(({ genre }) =>
    selectedGenre ? genre === selectedGenre : genre !== null,
  );

  return (
    <Screen title={t("tabs.Sounds")} navigationButton="menu" headerAction={<BalanceButton />}>
      <ScrollContent>
        <HorizontalScroller>
          {[null, ...GENRES].map((genre) => (
            <Chip
              key={genre}
              role="radio"
              label={t(`meditation.genres.${genre ?? "all"}`)}
              isSelected={genre === selectedGenre}
              onPress={() => setSelectedGenre(genre)}
            />
          ))}
        </HorizontalScroller>
        <SleepTimerControl />
        {sounds ? (
          <OfflineNotice query={query} />
        ) : (
          <QueryFallback query={query} skeletonShape="row" />
        )}
        {sounds?.map((sound) => (
          <SoundRow key={sound.id} meditation={sound} isUnlocked={isUnlocked(sound)} />
        ))}
        {sounds?.length === 0 && <EmptyState coverKey="waves" title={t("meditation.noSounds")} />}
      </ScrollContent>
    </Screen>
  );
}
