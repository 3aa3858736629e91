import { existsSync } from 'node:fs';
import path from 'node:path';
import { StartupProblem } from '@studio/server/startup/StartupProblem';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const onPath = folders.flatMap((folder) => PROGRAM_NAMES.map((name) => path.join(folder, name)));

  const program = (chosen ? [chosen] : onPath).find((candidate) => existsSync(candidate));
  if (!program)
    throw new StartupProblem('Cannot find Chromium: install it on PATH, or set CHROMIUM_PATH to it.');
  return program;
}
