import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { centerOf } from '@/engine/geometry';
import {
  cropFieldOfView,
  findFrameWindow,
  FRAME_ASPECT,
  LARGEST_FRAME_WIDTH,
} from '@/engine/scan/framing';
import type { Observation, RgbaImage, Still } from '@/types/observation';

import { chromiumOptions } from '../../scripts/chromium';
import { openDetectorPage } from './detectorPage';
import { decode, toSharp } from './pixels';

export interface InspectedPhoto {
  observation: Observation;
  still: Still;
}

export interface PhotoDetector {
  /**
   * Reads a file or an encoded image, one at a time. `fieldOfView` is in degrees across the
   * upright photo's width; without it the camera is taken to be far away.
   */
  inspect(photo: string | Buffer, fieldOfView?: number | null): Promise<InspectedPhoto>;
  close(): Promise<void>;
}

const LARGEST_FRAME = { width: LARGEST_FRAME_WIDTH, height: LARGEST_FRAME_WIDTH / FRAME_ASPECT };

async function inspectPixels(
  page: Page,
  pixels: RgbaImage,
  fieldOfView: number | null,
): Promise<InspectedPhoto> {
  const [png, jpeg] = await Promise.all([
    toSharp(pixels).removeAlpha().png({ compressionLevel: 1 }).toBuffer(),
    toSharp(pixels).jpeg().toBuffer(),
  ]);
  const observation = await page.evaluate((request) => window.observePicture(request), {
    dataUrl: `data:image/png;base64,${png.toString('base64')}`,
    fieldOfView,
  });
  const uri = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return { observation, still: { uri, pixels, landmarks: observation.face?.landmarks ?? null } };
}

async function inspectPhoto(
  page: Page,
  photo: string | Buffer,
  fieldOfView: number | null,
): Promise<InspectedPhoto> {
  const pixels = await decode(
    sharp(photo, { autoOrient: true, failOn: 'truncated' }).resize({
      ...LARGEST_FRAME,
      fit: 'outside',
      withoutEnlargement: true,
    }),
  );
  const whole = await inspectPixels(page, pixels, fieldOfView);
  const { face, faceCount, width, height } = whole.observation;
  if (!face || faceCount > 1) return whole;

  // The gates judge a 3:4 frame, so a photo of another shape is cut down to one around his face.
  const frame = findFrameWindow(width, height, centerOf(face.landmarks.oval));
  if (frame.width === width && frame.height === height) return whole;
  return inspectPixels(
    page,
    await decode(toSharp(pixels).extract(frame)),
    fieldOfView && cropFieldOfView(fieldOfView, frame.width / width),
  );
}

/** Runs the app's browser detector in Chromium, for command-line tools and benchmarks. */
export async function openPhotoDetector(): Promise<PhotoDetector> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await openDetectorPage(browser);
  return {
    inspect: (photo, fieldOfView = null) => inspectPhoto(page, photo, fieldOfView),
    close: () => browser.close(),
  };
}
