import { useLocales } from "expo-localization";

import type { HelplineRegion } from "@/services/config";

import { useServices } from "../app/useServices";
import { useSetting } from "../app/useSetting";

interface HelplineRegionChoice {
  regions: HelplineRegion[];
  /** Undefined where the phone's region has no helplines: another country's would not connect. */
  region: HelplineRegion | undefined;
  selectRegion: (region: HelplineRegion) => void;
}

export function useHelplineRegion(): HelplineRegionChoice {
  const regions = useServices().config.helplineRegions;
  const [{ regionCode: phoneRegionCode }] = useLocales();
  const [selectedCode, setSelectedCode] = useSetting("helplineRegionCode");

  return {
    regions,
    region: regions.find(({ code }) => code === (selectedCode ?? phoneRegionCode)),
    selectRegion: ({ code }) => setSelectedCode(code),
  };
}
