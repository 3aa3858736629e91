/** The upload as it arrived. It has this name whatever its format, and is served only if it is an MP4. */
export const ORIGINAL_FILE = 'original.mp4';
export const DOWNLOAD_FILE = 'download.mp4';

export function playlistFileOf({ shortSide }: { shortSide: number }): string {
  return `${shortSide}p.m3u8`;
}

/** One file holds all of a rendition's segments, which its playlist names by byte range. */
export function segmentsFileOf({ shortSide }: { shortSide: number }): string {
  return `${shortSide}p.m4s`;
}
