import sharp from 'sharp';

/** A 1600 × 1200 picture to finish with sharp's own calls, such as `.jpeg().toBuffer()`. */
export function picture() {
  return sharp({ create: { width: 1600, height: 1200, channels: 3, background: '#4a46d6' } });
}
