import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import noop from "lodash/noop";

export function playHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}
