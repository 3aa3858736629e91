import { z } from 'zod';
import { ffprobe, flags } from './ffmpeg.ts';

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const INTERLACED_FIELD_ORDERS = ['tt', 'bb', 'tb', 'bt'];
/** QuickTime and 3GP files share MP4's structure, and differ in this brand. */
const OTHER_BRANDS = /^(qt|3g)/;

/** What a video file holds. */
export interface Source {
  /** As it is shown: turned upright, in square pixels. */
  width: number;
  height: number;
  /** 0 when the file does not say. */
  seconds: number;
  bitsPerSecond: number;
  isMp4: boolean;
  /** 8-bit 4:2:0 H.264 without HDR or interlacing, which every phone plays. */
  isPlainH264: boolean;
  /** Whether the stored picture must be turned, stretched or have its range changed to look like the rest. */
  needsAdjusting: boolean;
  isHdr: boolean;
  isInterlaced: boolean;
}

const videoStream = z.object({
  codec_name: z.string(),
  pix_fmt: z.string(),
  width: z.int().min(2),
  height: z.int().min(2),
  sample_aspect_ratio: z.string().default('1:1'),
  color_transfer: z.string().default(''),
  field_order: z.string().default(''),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});

const probeReport = z.object({
  streams: z.tuple([videoStream]),
  format: z.object({
    format_name: z.string(),
    duration: z.coerce.number().default(0),
    bit_rate: z.coerce.number().default(0),
    tags: z.object({ major_brand: z.string().optional() }).optional(),
  }),
});

/** Undefined when the file holds no moving picture that ffmpeg can decode. */
export async function readSource(file: string, signal?: AbortSignal): Promise<Source | undefined> {
  const { stdout } = await ffprobe(file, ['-show_streams', '-show_format', '-of', 'json'], signal);
  const report = probeReport.safeParse(JSON.parse(stdout));
  if (!report.success) return undefined;

  const { format, streams } = report.data;
  const [stream] = streams;

  const [pixelWidth, pixelHeight] = stream.sample_aspect_ratio.split(':').map(Number);
  const stretch = pixelWidth && pixelHeight ? pixelWidth / pixelHeight : 1;
  const width = Math.round(stream.width * stretch);

  const rotation = stream.side_data_list.find((data) => data.rotation !== undefined)?.rotation;
  const isOnItsSide = Math.abs(rotation ?? 0) % 180 === 90;

  const isHdr = HDR_TRANSFERS.includes(stream.color_transfer);
  const isInterlaced = INTERLACED_FIELD_ORDERS.includes(stream.field_order);
  const isFullRange = stream.pix_fmt === 'yuvj420p';
  const isEightBit = stream.pix_fmt === 'yuv420p' || isFullRange;

  return {
    width: isOnItsSide ? stream.height : width,
    height: isOnItsSide ? width : stream.height,
    seconds: format.duration,
    bitsPerSecond: format.bit_rate,
    isMp4: format.format_name.includes('mp4') && !OTHER_BRANDS.test(format.tags?.major_brand ?? 'qt'),
    isPlainH264: stream.codec_name === 'h264' && isEightBit && !isHdr && !isInterlaced,
    needsAdjusting: rotation !== undefined || width !== stream.width || isFullRange,
    isHdr,
    isInterlaced,
  };
}

/** AAC-LC in stereo at 44.1 or 48 kHz, which is what the renditions would be given anyway. */
const COPYABLE_SOUND = /^aac,LC,(44100|48000),2\b/;

export async function hasCopyableSound(file: string, signal?: AbortSignal): Promise<boolean> {
  const entries = 'stream=codec_name,profile,sample_rate,channels';
  const options = flags({ select_streams: 'a:0', show_entries: entries, of: 'csv=p=0' });

  return COPYABLE_SOUND.test((await ffprobe(file, options, signal)).stdout);
}
