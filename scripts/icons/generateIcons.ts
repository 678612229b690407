/** Renders the app icons from assets/Images/logo.svg. */
import sharp, { type Sharp } from 'sharp';

import { ACCENT_COLOR } from '@Constants/Theme';

const IMAGE_DIRECTORY = 'assets/Images';

async function renderLogo(canvasSize: number, logoSize: number): Promise<Sharp> {
  const logo = await sharp(`${IMAGE_DIRECTORY}/logo.svg`).resize(logoSize).toBuffer();
  const canvas = await sharp({
    create: { width: canvasSize, height: canvasSize, channels: 4, background: 'transparent' },
  })
    .composite([{ input: logo }])
    .png()
    .toBuffer();
  return sharp(canvas);
}

async function generateIcons(): Promise<void> {
  const icon = await renderLogo(1024, 740);
  await icon.flatten({ background: ACCENT_COLOR }).toFile(`${IMAGE_DIRECTORY}/icon.png`);
  // Android masks an adaptive icon to the central 61% of its canvas.
  await (await renderLogo(1024, 520)).toFile(`${IMAGE_DIRECTORY}/adaptive-icon.png`);
  await (await renderLogo(96, 88)).toFile(`${IMAGE_DIRECTORY}/notification-icon.png`);
}

void generateIcons();
