import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDiaryExport } from "@/hooks/transfer/useDiaryExport";
import { getErrorMessage } from "@/i18n/errorMessages";
import ErrorText from "@/ui/ErrorText";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import Notice from "@/ui/Notice";
import SectionHeading from "@/ui/SectionHeading";
import Spinner from "@/ui/Spinner";

export default function ExportSection(): ReactNode {
  const { t } = useTranslation();
  const { exportDiary, status, entryCount, error } = useDiaryExport();

  return (
    <>
      <SectionHeading
        title={t("transfer.exportTitle")}
        description={t("transfer.exportDescription")}
      />
      {status === "pending" ? (
        <ListGroup>
          <ListRow
            leading={<Spinner />}
            title={t("transfer.exporting")}
            description={t("entry.count", { count: entryCount })}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            icon="archive-arrow-down-outline"
            title={t("transfer.json")}
            description={t("transfer.jsonDescription")}
            onPress={() => exportDiary("json")}
          />
          <ListRow
            icon="table-large"
            title={t("transfer.csv")}
            description={t("transfer.csvDescription")}
            onPress={() => exportDiary("csv")}
          />
        </ListGroup>
      )}
      {status === "success" && (
        <Notice
          icon="check-circle-outline"
          message={t("transfer.exported", { count: entryCount })}
        />
      )}
      <ErrorText message={getErrorMessage(error, t)} />
    </>
  );
}
