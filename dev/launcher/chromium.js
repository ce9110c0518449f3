import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  return process.env.PATH.split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find(existsSync);
}

/** Playwright launch options for the machine's own Chromium. */
export function getChromiumOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromiumOnPath();
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');
  // An emulated GPU would take most of the processor.
  // The resolver rule allows no name but the local ones, so that neither Chromium nor an SDK leaves the machine.
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-software-rasterizer',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
