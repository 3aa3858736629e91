import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const PHONE_FOLDER = path.join(import.meta.dirname, '../apps/phone');
const PLATFORMS = ['ios', 'android'];
const MAX_MEGABYTES = 8;

const sourceMap = z.object({ sources: z.array(z.string()).min(1) });

function isDevOrTestCode(source: string): boolean {
  return !source.includes('node_modules/') && /(^|\/)(dev|test)\/|\.test\./.test(source);
}

function problemsWith(platform: string): string[] {
  const [bundle] = globSync(path.join(PHONE_FOLDER, `dist/_expo/static/js/${platform}/*.hbc`));
  if (!bundle) return [`No Hermes bundle was made for ${platform}.`];

  const megabytes = statSync(bundle).size / 1_000_000;
  const { sources } = sourceMap.parse(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')));
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode, from ${sources.length} modules`);

  const problems = sources.filter(isDevOrTestCode).map((source) => `The ${platform} bundle holds ${source}.`);
  if (megabytes > MAX_MEGABYTES) problems.push(`The ${platform} bundle is over ${MAX_MEGABYTES} MB.`);
  return problems;
}

execFileSync(
  'expo',
  ['export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
  {
    cwd: PHONE_FOLDER,
    env: { EXPO_PUBLIC_API_URL: 'https://studio.example', ...process.env },
    stdio: 'inherit',
  },
);

for (const problem of PLATFORMS.flatMap(problemsWith)) {
  console.error(problem);
  process.exitCode = 1;
}
