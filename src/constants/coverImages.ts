import city from "@/assets/covers/city.webp";
import dawn from "@/assets/covers/dawn.webp";
import dusk from "@/assets/covers/dusk.webp";
import forest from "@/assets/covers/forest.webp";
import lake from "@/assets/covers/lake.webp";
import night from "@/assets/covers/night.webp";
import rain from "@/assets/covers/rain.webp";
import waves from "@/assets/covers/waves.webp";
import type { CoverKey } from "@bandi/domain";

export const COVER_IMAGES: Record<CoverKey, number> = {
  city,
  dawn,
  dusk,
  forest,
  lake,
  night,
  rain,
  waves,
};
