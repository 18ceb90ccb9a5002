import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useState,
} from "react";
import { AccessibilityInfo } from "react-native";

import { useRequiredContext } from "../useRequiredContext";

const TOAST_DURATION_MS = 5000;

type ShowToast = (message: string) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const ToastMessageContext = createContext<string | undefined>(undefined);

/** Holds the message above the navigator, so that a toast outlives the screen that showed it. */
export default function ToastProvider({ children }: PropsWithChildren): ReactNode {
  // An object, so that showing the same message again restarts the timer.
  const [toast, setToast] = useState<{ message: string }>();

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    const timerId = toast && setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastMessageContext value={toast?.message}>{children}</ToastMessageContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, "ToastProvider");
}

export function useToastMessage(): string | undefined {
  return use(ToastMessageContext);
}
