import { execFile } from 'node:child_process';
import { setPriority } from 'node:os';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** Enough for a line about every frame of the longest video. */
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
/** Below the server's own, so that requests get the processor first. */
const ENCODING_PRIORITY = 5;

/** Without the two lists, a text playlist sent as a video would make ffmpeg open other files and addresses. */
export function inputFrom(file: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska', '-i', file];
}

/** Turns `{ crf: 23 }` into `['-crf', '23']`. */
export function flags(options: Record<string, string | number>): string[] {
  return Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
}

export async function ffmpeg(options: string[], signal?: AbortSignal): Promise<void> {
  const running = run('ffmpeg', ['-nostdin', '-v', 'error', ...options], {
    maxBuffer: MAX_OUTPUT_BYTES,
    killSignal: 'SIGKILL',
    signal,
  });

  if (running.child.pid) setPriority(running.child.pid, ENCODING_PRIORITY);
  await running;
}

export function ffprobe(
  file: string,
  options: string[],
  signal?: AbortSignal,
): Promise<{ stdout: string; stderr: string }> {
  // The capital V leaves cover pictures out.
  return run('ffprobe', ['-v', 'warning', '-select_streams', 'V:0', ...options, ...inputFrom(file)], {
    maxBuffer: MAX_OUTPUT_BYTES,
    signal,
  });
}
