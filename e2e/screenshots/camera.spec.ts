import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { completeVehicleStep } from '../support/listings';

const CAMERA_ERRORS = [
  { name: 'denied', errorName: 'NotAllowedError', text: 'Open Settings' },
  { name: 'unavailable', errorName: 'NotFoundError', text: 'No camera found' },
];

/** Runs in the page. Chromium's own fake camera is animated, so a capture never stabilizes. */
function installStillCamera(): void {
  navigator.mediaDevices.getUserMedia = () => {
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = 'slategray';
    setInterval(() => context.fillRect(0, 0, canvas.width, canvas.height), 100);
    return Promise.resolve(canvas.captureStream());
  };
}

/** Runs in the page. */
function installFailingCamera(errorName: string): void {
  navigator.mediaDevices.getUserMedia = () =>
    Promise.reject(new DOMException('', errorName));
}

async function openCamera(page: Page): Promise<void> {
  await completeVehicleStep(page, 'Classic 350');
  await clickButton(page, 'Add photos from the camera');
}

test('Camera after a photo', async ({ operator, openApp }) => {
  const page = await openApp(operator);
  await page.evaluate(installStillCamera);
  await openCamera(page);
  await clickButton(page, 'Take photo');
  await expect(page.getByText('11 photos left')).toBeVisible();

  await captureScreen(page, 'camera/photo');
});

for (const { name, errorName, text } of CAMERA_ERRORS) {
  test(`Camera: ${name}`, async ({ operator, openApp }) => {
    const page = await openApp(operator);
    await page.evaluate(installFailingCamera, errorName);
    await openCamera(page);
    await expect(page.getByText(text)).toBeVisible();

    await captureScreen(page, `camera/${name}`);
  });
}
