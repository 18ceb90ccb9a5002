import type { Auth } from "firebase/auth";

import { createId } from "@/services/device/ids";
import type { Billing } from "@/services/Services";
import type { PurchaseStatus } from "@bandi/domain";

import { promptForChoice } from "./ChoicePrompt";
import { requestPayment } from "../payments/requestPayment";

const CHOICES = ["Pay", "Pay and notify twice", "Fail", "Refund the last payment"] as const;

export function createTestBilling(host: string, auth: Auth): Billing {
  let lastPaymentId = createId();

  function sendPayment(
    providerPaymentId: string,
    status: PurchaseStatus,
    notificationCount = 1,
  ): Promise<string> {
    return requestPayment(host, {
      providerPaymentId,
      status,
      notificationCount,
      userId: auth.currentUser?.uid ?? "",
    });
  }

  return {
    async buy({ packWatts }) {
      const choice = await promptForChoice(`Test checkout: ${packWatts} watts`, CHOICES);
      switch (choice) {
        case "Pay":
        case "Pay and notify twice":
          lastPaymentId = createId();
          return sendPayment(lastPaymentId, "paid", choice === "Pay" ? 1 : 2);
        case "Fail":
          return sendPayment(createId(), "failed");
        case "Refund the last payment":
          return sendPayment(lastPaymentId, "refunded");
      }
    },
  };
}
