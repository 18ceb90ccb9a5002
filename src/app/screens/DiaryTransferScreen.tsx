import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ExportSection from "@/components/transfer/ExportSection";
import ImportPreview from "@/components/transfer/ImportPreview";
import { usePickDiaryFile } from "@/hooks/transfer/useDiaryImport";
import { getErrorMessage } from "@/i18n/errorMessages";
import ListGroup from "@/ui/ListGroup";
import ListRow from "@/ui/ListRow";
import Notice from "@/ui/Notice";
import Screen from "@/ui/screen/Screen";
import ScrollContent from "@/ui/screen/ScrollContent";
import SectionHeading from "@/ui/SectionHeading";
import Spinner from "@/ui/Spinner";

export default function DiaryTransferScreen(): ReactNode {
  const { t } = useTranslation();
  const picking = usePickDiaryFile();
  const errorMessage = getErrorMessage(picking.error, t);

  return (
    <Screen title={t("transfer.title")}>
      {picking.data ? (
        <ImportPreview diary={picking.data} onClose={picking.reset} />
      ) : (
        <ScrollContent>
          <ExportSection />
          <SectionHeading
            title={t("transfer.importTitle")}
            description={t("transfer.importDescription")}
          />
          <ListGroup>
            <ListRow
              icon="file-import-outline"
              title={t("transfer.chooseFile")}
              description={t("transfer.chooseFileDescription")}
              trailing={picking.isPending ? <Spinner /> : undefined}
              onPress={() => picking.mutate()}
            />
          </ListGroup>
          {errorMessage && <Notice isError message={errorMessage} />}
        </ScrollContent>
      )}
    </Screen>
  );
}
