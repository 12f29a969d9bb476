import sharp from 'sharp';

const CHANNEL_TOLERANCE = 3;

/** `color` is `#rrggbb`. */
export async function countImagePixels(image: Buffer, color: string): Promise<number> {
  const pixels = await sharp(image).removeAlpha().raw().toBuffer();
  const channels = [...Buffer.from(color.slice(1), 'hex')];
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += channels.length) {
    const isMatch = channels.every(
      (value, index) => Math.abs(pixels.readUInt8(offset + index) - value) <= CHANNEL_TOLERANCE,
    );
    if (isMatch) pixelCount += 1;
  }
  return pixelCount;
}
