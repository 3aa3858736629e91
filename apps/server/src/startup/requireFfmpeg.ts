import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { StartupProblem } from './StartupProblem.ts';

const ADVICE = 'install ffmpeg 5.1 or later, built with libx264 and libzimg, and put it on PATH';

/** Each must appear in ffmpeg's full help. `fps_mode` came with version 5.1. */
const FEATURES_USED = ['libx264', 'AAC encoder', 'hls muxer', 'zscale', 'tonemap', 'fps_mode'];
const MAX_HELP_BYTES = 32 * 1024 * 1024;

async function outputOf(program: string, options: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(program, options, { maxBuffer: MAX_HELP_BYTES }).catch(() => {
    throw new StartupProblem(`Cannot run ${program}: ${ADVICE}.`);
  });
  return stdout;
}

export async function requireFfmpeg(): Promise<void> {
  const help = await outputOf('ffmpeg', ['-hide_banner', '-h', 'full']);
  await outputOf('ffprobe', ['-version']);

  const missing = FEATURES_USED.filter((feature) => !help.includes(feature));
  if (missing.length > 0) throw new StartupProblem(`This ffmpeg lacks ${missing.join(', ')}: ${ADVICE}.`);
}
