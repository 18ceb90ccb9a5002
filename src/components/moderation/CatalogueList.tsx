import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCatalogue } from "@/hooks/meditations/useCatalogue";
import { getLocalizedTitle, joinDetails } from "@/i18n/localizedContent";
import Button from "@/ui/Button";
import CoverImage from "@/ui/CoverImage";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import ScrollContent from "@/ui/screen/ScrollContent";
import QueryFallback from "@/ui/states/QueryFallback";

export default function CatalogueList({ header }: { header: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { allMeditations, query } = useCatalogue();

  return (
    <ScrollContent>
      {header}
      <Button
        icon="plus"
        label={t("catalogue.add")}
        onPress={() => navigation.navigate("MeditationEditor")}
      />
      {allMeditations ? (
        <ListGroup>
          {allMeditations.map((meditation) => (
            <ListRow
              key={meditation.id}
              leading={<CoverImage coverKey={meditation.coverKey} size={44} />}
              title={getLocalizedTitle(meditation, i18n.language)}
              description={joinDetails(
                t(`meditation.kinds.${meditation.kind}`),
                t("watts.amount", { count: meditation.priceWatts }),
                !meditation.isActive && t("catalogue.inactive"),
              )}
              onPress={() =>
                navigation.navigate("MeditationEditor", { meditationId: meditation.id })
              }
            />
          ))}
        </ListGroup>
      ) : (
        <QueryFallback query={query} skeletonShape="row" />
      )}
    </ScrollContent>
  );
}
