import type { ImagePickerResult } from '../../src/platform';

const createResult = (file: Blob): ImagePickerResult => ({
  status: 'picked',
  image: { uri: URL.createObjectURL(file), file },
});

function chooseFile() {
  return new Promise<ImagePickerResult>((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createResult(file) : { status: 'cancelled' });
    });
    input.click();
  });
}

async function drawSampleLicence() {
  const canvas = new OffscreenCanvas(856, 540);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  context.fillStyle = '#F6DDE3';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#CDB3BE';
  context.fillRect(56, 160, 220, 290);
  [420, 340, 460, 260].forEach((width, index) =>
    context.fillRect(324, 176 + index * 72, width, 28),
  );
  context.fillStyle = '#15206E';
  context.font = 'bold 40px sans-serif';
  context.textAlign = 'center';
  context.fillText('ОБРАЗЕЦ · SAMPLE', canvas.width / 2, 110);
  return createResult(await canvas.convertToBlob({ type: 'image/png' }));
}

/** The camera returns a drawn sample, so that onboarding needs no real document. */
export function pickImage(source: 'camera' | 'library') {
  return source === 'camera' ? drawSampleLicence() : chooseFile();
}
