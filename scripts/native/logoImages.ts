import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

import type { Colors } from '../../src/design/tokens';

/** The side of the logo's view box. */
const LOGO_SIZE = 32;

export interface LogoImage {
  /** The side of the image in pixels. */
  size: number;
  /** The logo's share of that side. */
  logoShare: number;
  /** Null draws a white bubble with the lines cut out, for the system to tint. */
  colors: Colors | null;
  background: 'none' | 'square' | 'rounded' | 'circle';
}

export function readLogoPath(id: 'bubble' | 'lines'): string {
  const path = readFileSync('assets/logo.svg', 'utf8').match(
    new RegExp(`id="${id}"[^>]* d="([^"]+)"`)
  )?.[1];
  if (!path) throw new Error(`assets/logo.svg has no path with id "${id}"`);
  return path;
}

function drawLogo(bubbleColor: string, linesColor: string): string {
  return `<path d="${readLogoPath('bubble')}" fill="${bubbleColor}"/>
    <path d="${readLogoPath('lines')}" stroke="${linesColor}" stroke-width="2.4" stroke-linecap="round"/>`;
}

function drawImage({ size, logoShare, colors, background }: LogoImage): string {
  const side = LOGO_SIZE / logoShare;
  const offset = (side - LOGO_SIZE) / 2;
  const cornerRadius = { none: 0, square: 0, rounded: side * 0.2, circle: side / 2 }[background];
  const logo = colors
    ? drawLogo(colors.accent, colors.onAccent)
    : `<mask id="logo">${drawLogo('white', 'black')}</mask><rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="white" mask="url(#logo)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" rx="${cornerRadius}" fill="${background === 'none' ? 'none' : colors?.background}"/>
    <g transform="translate(${offset} ${offset})">${logo}</g>
  </svg>`;
}

export function writeAsset(path: string, contents: string | Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, contents);
}

export async function writeLogoImage(path: string, image: LogoImage): Promise<void> {
  const raster = sharp(Buffer.from(drawImage(image)));
  // The App Store rejects an icon that has an alpha channel.
  writeAsset(
    path,
    await (image.background === 'square' ? raster.removeAlpha() : raster).png().toBuffer()
  );
}
