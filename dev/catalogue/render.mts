// Usage: npx tsx dev/catalogue/render.mts [id...]
// Renders sources/ to audio/ and captions.json. docs/audio.md lists the tools that it needs.
import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import round from "lodash/round";
import sumBy from "lodash/sumBy";

import type { Caption, Meditation } from "@bandi/domain";

import { getAudioKey, getSampleMeditation, SAMPLE_MEDITATIONS } from "./catalogue";
import { parseScript } from "./guidanceScript";

const SOUNDFONT_PATH = process.env.BANDI_SOUNDFONT_PATH ?? "/usr/share/sounds/sf2/FluidR3_GM.sf2";
const SOURCE_DIRECTORY = join(import.meta.dirname, "sources");
const AUDIO_DIRECTORY = join(import.meta.dirname, "audio");
const CAPTIONS_PATH = join(import.meta.dirname, "captions.json");

const SAMPLE_RATE = "32000";
const TARGET_LUFS = -20;
const LEAD_IN_SEC = 1;
const FADE_SEC = 4;
const VOICE_OPTIONS = [
  ["-eval", "(voice_cmu_us_slt_arctic_hts)"],
  ["-eval", '(set! hts_engine_params (cons (list "-r" 0.82) hts_engine_params))'],
].flat();
const VOICE_FILTERS = "acompressor=threshold=0.1:ratio=3:attack=2,highpass=80,treble=g=-4:f=5000";

const workDirectory = mkdtempSync(join(tmpdir(), "bandi-audio-"));
/** Each renderer writes this file, and `encodeMix` reads it. */
const mixPath = join(workDirectory, "mix.wav");

function runTool(command: string, args: string[], input?: string): string {
  return execFileSync(command, args, { cwd: workDirectory, encoding: "utf8", input });
}

function runFfmpeg(...args: string[]): void {
  runTool("ffmpeg", ["-y", "-loglevel", "error", ...args]);
}

function synthesizeSpeech(text: string, index: number): { fileName: string; speechSec: number } {
  const fileName = `line-${index}.wav`;
  runTool("text2wave", [...VOICE_OPTIONS, "-o", fileName], text);
  return { fileName, speechSec: Number(runTool("soxi", ["-D", fileName])) };
}

function saveCaptions(id: string, captions: Caption[]): void {
  const captionsById = { ...JSON.parse(readFileSync(CAPTIONS_PATH, "utf8")), [id]: captions };
  writeFileSync(CAPTIONS_PATH, `${JSON.stringify(captionsById, null, 2)}\n`);
}

function renderGuidance({ id, durationSec }: Meditation): void {
  const script = parseScript(readFileSync(join(SOURCE_DIRECTORY, `${id}.txt`), "utf8"));
  const lines = script.map((line, index) => ({ ...line, ...synthesizeSpeech(line.text, index) }));
  const scriptSec = LEAD_IN_SEC + sumBy(lines, (line) => line.speechSec + line.pauseSec);
  const flexibleSec = sumBy(lines, (line) => (line.isPauseFlexible ? line.pauseSec : 0));
  const pauseScale = 1 + (durationSec - scriptSec) / flexibleSec;
  if (pauseScale < 0.5 || pauseScale > 2) {
    throw new Error(
      `${id}.txt lasts ${round(scriptSec)} s, too far from durationSec ${durationSec}`,
    );
  }

  const captions: Caption[] = [];
  let startSec = LEAD_IN_SEC;
  for (const line of lines) {
    const pauseSec = line.pauseSec * (line.isPauseFlexible ? pauseScale : 1);
    runTool("sox", [line.fileName, `padded-${line.fileName}`, "pad", "0", pauseSec.toFixed(4)]);
    captions.push({ startSec: round(startSec, 1), text: line.text, textKo: line.textKo });
    startSec += line.speechSec + pauseSec;
  }
  const paddedFileNames = lines.map(({ fileName }) => `padded-${fileName}`);
  runTool("sox", [...paddedFileNames, "speech.wav", "pad", String(LEAD_IN_SEC)]);
  runFfmpeg("-i", "speech.wav", "-af", VOICE_FILTERS, mixPath);
  saveCaptions(id, captions);
}

function renderMusic({ id, durationSec }: Meditation): void {
  runTool("abc2midi", [join(SOURCE_DIRECTORY, `${id}.abc`), "-o", "score.mid"]);
  const synthOptions = [
    "-niq",
    "-g",
    "0.8",
    "-o",
    "synth.reverb.room-size=0.75",
    "-F",
    "score.wav",
  ];
  runTool("fluidsynth", [...synthOptions, SOUNDFONT_PATH, "score.mid"]);
  const filters = `highpass=35,lowpass=8000,afade=t=out:st=${durationSec - FADE_SEC}:d=${FADE_SEC}`;
  runFfmpeg("-i", "score.wav", "-af", filters, mixPath);
}

/** The loop's end fades into the `FADE_SEC` that precede its start, so the seam is continuous. */
function renderLoop({ id, durationSec }: Meditation): void {
  const graph = readFileSync(join(SOURCE_DIRECTORY, `${id}.ffgraph`), "utf8");
  runFfmpeg("-filter_complex", graph, "-t", String(durationSec + FADE_SEC), "sound.wav");
  const inputs = ["-ss", String(FADE_SEC), "-i", "sound.wav", "-i", "sound.wav"];
  runFfmpeg(
    ...inputs,
    "-filter_complex",
    `acrossfade=d=${FADE_SEC}:c1=qsin:c2=qsin`,
    "-t",
    String(durationSec),
    mixPath,
  );
}

function measureMixLufs(): number {
  const args = ["-i", mixPath, "-af", "ebur128=framelog=verbose", "-f", "null", "-"];
  const { stderr } = spawnSync("ffmpeg", args, { encoding: "utf8" });
  const lufs = /I:\s+(-?[\d.]+) LUFS/.exec(stderr)?.[1];
  if (!lufs) {
    throw new Error(`ffmpeg reported no integrated loudness: ${stderr}`);
  }
  return Number(lufs);
}

/** Applies a constant gain, because a varying one would differ across a loop's seam. */
function encodeMix({ id, genre, durationSec }: Meditation): void {
  const filters = [
    `aresample=${SAMPLE_RATE}`,
    `volume=${TARGET_LUFS - measureMixLufs()}dB`,
    "apad",
    "alimiter=limit=0.75:level=false:latency=true",
    `atrim=end=${durationSec}`,
  ];
  const codecOptions = ["-c:a", "aac", "-b:a", genre ? "96k" : "32k", "-movflags", "+faststart"];
  runFfmpeg(
    "-i",
    mixPath,
    "-af",
    filters.join(),
    ...codecOptions,
    join(AUDIO_DIRECTORY, getAudioKey(id)),
  );
}

try {
  const ids = process.argv.slice(2);
  for (const meditation of ids.length > 0 ? ids.map(getSampleMeditation) : SAMPLE_MEDITATIONS) {
    if (meditation.genre === null) {
      renderGuidance(meditation);
    } else if (meditation.kind === "music") {
      renderMusic(meditation);
    } else {
      renderLoop(meditation);
    }
    encodeMix(meditation);
    console.log(`Rendered ${getAudioKey(meditation.id)}`);
  }
} finally {
  rmSync(workDirectory, { recursive: true });
}
