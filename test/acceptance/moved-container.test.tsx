import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createProfile } from '@/test/helpers/factories';
import { openJobDetail, renderJobDetail } from '@/test/helpers/job-screens';
import { pressControl } from '@/test/helpers/screen-actions';

async function restartInMovedContainer() {
  const { services, restartApp } = await renderJobDetail(
    { photos: [{ imageUri: 'photo-1.jpg', stage: 'before' }] },
    { profile: createProfile({ logoUri: 'logo.png' }) },
  );
  services.files.moveContainer();
  await restartApp();
}

function getImageUris() {
  return screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
}

test('the logo loads from the current path of the document directory', async () => {
  await restartInMovedContainer();

  await pressControl('Settings');

  expect(getImageUris()).toContain('file:///container-2/Documents/images/logo.png');
});

test('a job photo loads from the current path of the document directory', async () => {
  await restartInMovedContainer();

  await openJobDetail();

  expect(getImageUris()).toContain('file:///container-2/Documents/images/photo-1.jpg');
});
