import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "@/hooks/app/useClock";
import { useMonthRecords } from "@/hooks/entries/useMonthRecords";
import { useMeditation } from "@/hooks/meditations/useCatalogue";
import { getLocalizedTitle, joinDetails } from "@/i18n/localizedContent";
import { useDateFormatter } from "@/i18n/useDateFormatter";
import { getMonth } from "@/lib/localDates";
import CoverImage from "@/ui/CoverImage";
import Icon from "@/ui/Icon";
import IconCircle from "@/ui/IconCircle";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import Spinner from "@/ui/Spinner";
import type { LocalDate, Session } from "@bandi/domain";

import EmotionIcon from "../emotions/EmotionIcon";

const LEADING_SIZE = 34;

export default function DayRecords({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const earlierDate = date < useToday() ? date : null;
  const { entriesByDate, sessionsByDate, isLoaded, query } = useMonthRecords(getMonth(date));

  return (
    <ListGroup>
      {entriesByDate[date]?.map((entry) => (
        <ListRow
          key={entry.id}
          leading={<EmotionIcon emotion={entry.emotion} size={LEADING_SIZE} />}
          title={entry.body}
          titleLineCount={1}
          description={joinDetails(
            t(`emotions.${entry.emotion}`),
            formatDate(entry.createdAt, "time"),
          )}
          trailing={<Icon name={entry.isLocked ? "lock" : "account-group"} size={18} />}
          onPress={() => navigation.navigate("PostDetail", { entryId: entry.id })}
        />
      ))}
      {sessionsByDate[date]?.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {!isLoaded && !query.isFetching && (
        <ListRow
          icon="refresh"
          title={t("calendar.loadFailed")}
          description={t("common.retry")}
          trailing={null}
          onPress={() => query.refetch()}
        />
      )}
      <ListRow
        leading={<IconCircle name="plus" size={LEADING_SIZE} />}
        title={t("calendar.writeForDay")}
        description={formatDate(date, "day")}
        trailing={!isLoaded && query.isFetching && <Spinner size={18} />}
        onPress={() => navigation.navigate("Composer", { preset: { earlierDate } })}
      />
    </ListGroup>
  );
}

function SessionRow({ session }: { session: Session }): ReactNode {
  const { t, i18n } = useTranslation();
  const formatDate = useDateFormatter();
  const meditation = useMeditation(session.meditationId);
  const minuteCount = Math.max(1, Math.round(session.listenedSec / 60));

  return (
    <ListRow
      leading={<CoverImage coverKey={meditation?.coverKey ?? "dusk"} size={LEADING_SIZE} />}
      title={meditation ? getLocalizedTitle(meditation, i18n.language) : t("calendar.meditated")}
      description={joinDetails(
        formatDate(session.startedAt, "time"),
        t("time.minutes", { minuteCount }),
      )}
      trailing={<Icon name="check-circle" size={18} color="primary" />}
    />
  );
}
