import path from 'node:path';
import { flags, inputFrom } from './ffmpeg.ts';
import { playlistFileOf, segmentsFileOf } from './files.ts';
import type { Plan, Rung } from './ladder.ts';
import type { Source } from './source.ts';

const SEGMENT_SECONDS = 2;
const POSTER_LONG_SIDE = 1280;

const HDR_TO_BT709 = [
  'zscale=transfer=linear:npl=100',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=hable:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=tv',
];

function encodedSound({ audioBitrate }: Rung): string[] {
  // Either usual rate is kept, so that every rung has the rate of a top rung whose sound is copied.
  return flags({
    'c:a': 'aac',
    aac_coder: 'fast',
    'b:a': audioBitrate,
    ac: 2,
    af: 'aformat=sample_rates=44100|48000',
  });
}

function hlsOutput(folder: string, rung: Rung, sound: string[] = encodedSound(rung)): string[] {
  const segments = flags({
    // A recording's tags can say where it was made.
    map_metadata: -1,
    map_chapters: -1,
    // Room for frames that are decoded before time 0. Without it each rung would be shifted by its own amount.
    output_ts_offset: 1,
    f: 'hls',
    hls_time: SEGMENT_SECONDS,
    hls_playlist_type: 'vod',
    hls_segment_type: 'fmp4',
    hls_flags: 'single_file+independent_segments',
    hls_segment_filename: path.join(folder, segmentsFileOf(rung)),
  });

  return ['-map', '0:a:0?', ...sound, ...segments, path.join(folder, playlistFileOf(rung))];
}

/** The source is decoded once, and each rung is scaled from the one above it. */
function scalingGraph(source: Source, rungs: Rung[]): string {
  const chains = rungs.map(({ width, height }, index) => {
    const isFirst = index === 0;
    const filters = [
      ...(isFirst && source.isInterlaced ? ['yadif'] : []),
      `scale=${width}:${height}:out_range=tv`,
      ...(isFirst && source.isHdr ? HDR_TO_BT709 : []),
      'format=yuv420p',
      'setsar=1',
    ];

    const from = isFirst ? '[0:V:0]' : `[above${index}]`;
    const to = index === rungs.length - 1 ? `[rung${index}]` : `,split[rung${index}][above${index + 1}]`;
    return from + filters.join(',') + to;
  });
  return chains.join(';');
}

export function copyCommand(file: string, folder: string, rungs: Rung[], plan: Plan): string[] {
  const sound = plan.copiesSound ? flags({ 'c:a': 'copy' }) : undefined;
  const picture = flags({ map: '0:V:0', 'c:v': 'copy' });
  return [...inputFrom(file), ...rungs.flatMap((rung) => [...picture, ...hlsOutput(folder, rung, sound)])];
}

export function encodeCommand(file: string, folder: string, rungs: Rung[], plan: Plan): string[] {
  const outputs = rungs.flatMap((rung, index) => [
    ...flags({
      map: `[rung${index}]`,
      'c:v': 'libx264',
      preset: 'veryfast',
      crf: 23,
      maxrate: rung.maxVideoBitrate,
      bufsize: rung.maxVideoBitrate,
      // Every rung gets the same keyframes and no others, so that their segments begin together.
      force_key_frames: plan.copiesTop ? 'source' : `expr:gte(t,n_forced*${SEGMENT_SECONDS})`,
      'x264-params': 'keyint=infinite:scenecut=0',
      // Each frame keeps its own time, so a variable frame rate stays in step with the sound.
      fps_mode: 'passthrough',
      'enc_time_base:v': '1:90000',
    }),
    ...hlsOutput(folder, rung),
  ]);

  return [...inputFrom(file), '-filter_complex', scalingGraph(plan.source, rungs), ...outputs];
}

/** Takes the keyframe at or before that moment, so that only one frame is decoded. */
export function posterCommand(segmentsFile: string, atSeconds: number, posterFile: string): string[] {
  const longSide = `'min(${POSTER_LONG_SIDE},max(iw,ih))'`;

  return [
    '-noaccurate_seek',
    ...flags({ ss: atSeconds.toFixed(3), skip_frame: 'nokey', threads: 1 }),
    ...inputFrom(segmentsFile),
    ...flags({
      vf: `scale=${longSide}:${longSide}:force_original_aspect_ratio=decrease`,
      fps_mode: 'passthrough',
      'frames:v': 1,
      compression_level: 0,
    }),
    posterFile,
  ];
}

export function downloadCommand(segmentsFile: string, downloadFile: string): string[] {
  return [...inputFrom(segmentsFile), ...flags({ c: 'copy', movflags: '+faststart' }), downloadFile];
}
