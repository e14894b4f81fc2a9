import { screen } from '@testing-library/react-native';

import { FAKE_IMAGE_BASE64 } from '@/dev/fakes/fake-pickers';
import { openJobDetail, renderJobDetail } from '@/test/helpers/job-screens';
import { pressControl, toggleSwitch } from '@/test/helpers/screen-actions';

function createPhotos(photoCount) {
  return Array.from({ length: photoCount }, (_, index) => ({
    imageUri: `photo-${index + 1}.jpg`,
    stage: 'before',
  }));
}

test.each([
  ['before', 'Take a photo', 'camera'],
  ['after', 'Choose from library', 'library'],
])('adds the %s photo with %s', async (stage, sourceName, source) => {
  const { services, readSavedJobs } = await renderJobDetail();

  await pressControl(`Add ${stage} photo`);
  await pressControl(sourceName);

  expect(services.imagePicker.requests).toEqual([{ source, kind: 'photo' }]);
  expect((await readSavedJobs())[0].photos).toMatchObject([{ stage }]);
});

test('names the limit before opening the camera for a 21st photo', async () => {
  await renderJobDetail({ photos: createPhotos(20) });

  await pressControl('Add after photo');

  expect(screen.getByText('A job can have up to 20 photos.')).toBeOnTheScreen();
  expect(screen.queryByText('Take a photo')).toBeNull();
});

test('recovers the photo taken while Android destroyed the app', async () => {
  const { services, restartApp, readSavedJobs } = await renderJobDetail();
  services.imagePicker.pendingPhoto = { base64: FAKE_IMAGE_BASE64, extension: 'jpg' };
  await restartApp();
  await openJobDetail();

  await pressControl('Add before photo');
  await pressControl(/^Use your last photo/);

  expect((await readSavedJobs())[0].photos).toMatchObject([{ stage: 'before' }]);
});

test('saves the choice to print photos on the invoice', async () => {
  const { readSavedJobs } = await renderJobDetail({ photos: createPhotos(1) });

  await toggleSwitch('Print on invoice');

  expect((await readSavedJobs())[0].printsPhotos).toBe(true);
});

test('the viewer opens at the tapped photo and moves to the next', async () => {
  await renderJobDetail({ photos: createPhotos(3) });

  await pressControl('Before photo 2');
  await pressControl('Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
});

test('the viewer moves a photo from Before to After', async () => {
  const { readSavedJobs } = await renderJobDetail({ photos: createPhotos(2) });

  await pressControl('Before photo 2');
  await pressControl('After');

  expect((await readSavedJobs())[0].photos.map(({ stage }) => stage)).toEqual(['before', 'after']);
});

test('a deleted photo returns after Undo', async () => {
  const { readSavedJobs } = await renderJobDetail({ photos: createPhotos(1) });
  await pressControl('Before photo 1');

  await pressControl('Delete photo');
  expect((await readSavedJobs())[0].photos).toEqual([]);

  await pressControl('Undo');
  expect((await readSavedJobs())[0].photos).toEqual(createPhotos(1));
});
