import { execSync } from "node:child_process";

export const PREVIEW_PORT = 8090;

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    execSync("command -v chromium || command -v chromium-browser", { encoding: "utf8" }).trim(),
  args: ["--disable-gpu", "--disable-quic", "--autoplay-policy=no-user-gesture-required"],
};

export const PHONE_OPTIONS = {
  baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: "en-US",
  timezoneId: "Asia/Seoul",
};
