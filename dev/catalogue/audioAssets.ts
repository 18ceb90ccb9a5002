/** The Metro asset of each `audioKey`. */
export const AUDIO_ASSETS: Record<string, number> = {};
