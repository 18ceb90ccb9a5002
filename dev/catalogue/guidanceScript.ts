export interface ScriptLine {
  /** The silence after the line. */
  pauseSec: number;
  /** Flexible pauses are scaled together, so that the script fills its `durationSec`. */
  isPauseFlexible: boolean;
  text: string;
  textKo: string;
}

const LINE_PATTERN = /^(~?)(\d+(?:\.\d+)?) \| ([^|]+) \| ([^|]+)$/;

/** Parses lines of the form `pause | English | Korean`. A `~` before the pause makes it flexible. */
export function parseScript(source: string): ScriptLine[] {
  return source
    .trim()
    .split(/\r?\n/)
    .map((line, index) => {
      const [, flexibleMarker, pause, text, textKo] = LINE_PATTERN.exec(line) ?? [];
      if (!text || !textKo) {
        throw new Error(`Line ${index + 1} does not match "pause | English | Korean": ${line}`);
      }
      return { pauseSec: Number(pause), isPauseFlexible: flexibleMarker === "~", text, textKo };
    });
}
