import sharp, { type Color } from 'sharp';

interface ImageOptions {
  width?: number;
  height?: number;
  color?: Color;
}

function createImage({ width = 64, height = 48, color = '#c8a165' }: ImageOptions) {
  return sharp({ create: { width, height, channels: 3, background: color } });
}

export function createJpeg(options: ImageOptions = {}) {
  return createImage(options).jpeg().toBuffer();
}

export function createPng(options: ImageOptions = {}) {
  return createImage(options).png().toBuffer();
}
