// Draws the files of this directory: `node dev/media/generateMedia.mjs`. Needs chromium and ffmpeg.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { execa } from 'execa';
import which from 'which';
import { LOGOS } from './logos.mjs';
import { drawRallyFrame, PHOTOS, STORIES, STORY_SIZE } from './pictures.mjs';
import { DEFINITIONS } from './shapes.mjs';

const FRAME_RATE = 30;
const CLIP_FRAME_COUNT = 4 * FRAME_RATE;
const JPEG_QUALITY = 82;

const fontPath = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/outfit/800ExtraBold/Outfit_800ExtraBold.ttf',
);
const fontBase64 = await readFile(fontPath, 'base64');

const getOutputPath = (fileName) => fileURLToPath(new URL(fileName, import.meta.url));

async function renderDrawing(page, { width, height }, drawing, screenshotOptions) {
  await page.setViewportSize({ width, height });
  await page.setContent(`<style>
      @font-face { font-family: Outfit; src: url(data:font/ttf;base64,${fontBase64}) }
      svg { position: fixed; inset: 0 }
    </style><svg width="${width}" height="${height}">${DEFINITIONS}${drawing}</svg>`);
  return page.screenshot(screenshotOptions);
}

async function writePictures(page, pictureSet, getFileName, screenshotOptions) {
  for (const [index, drawing] of pictureSet.drawings.entries()) {
    await renderDrawing(page, pictureSet, drawing, {
      path: getOutputPath(getFileName(index + 1)),
      ...screenshotOptions,
    });
  }
}

async function writeClip(page) {
  const frames = [];
  for (let index = 0; index < CLIP_FRAME_COUNT; index += 1) {
    frames.push(
      await renderDrawing(page, STORY_SIZE, drawRallyFrame(index / CLIP_FRAME_COUNT), {
        type: 'jpeg',
        quality: 95,
      }),
    );
  }
  await execa({
    input: Buffer.concat(frames),
  })`ffmpeg -y -f image2pipe -c:v mjpeg -framerate ${FRAME_RATE} -i -
    -c:v libx264 -crf 25 -vf scale=out_range=tv -pix_fmt yuv420p -movflags +faststart ${getOutputPath('rally.mp4')}`;
}

const browser = await chromium.launch({
  executablePath: await which('chromium'),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
  ],
});
try {
  const page = await browser.newPage();
  await writePictures(page, PHOTOS, (number) => `court-${number}.jpg`, { quality: JPEG_QUALITY });
  await writePictures(page, STORIES, (number) => `story-${number}.jpg`, { quality: JPEG_QUALITY });
  await writePictures(page, LOGOS, (number) => `logo-${number}.png`);
  await writeClip(page);
} finally {
  await browser.close();
}
