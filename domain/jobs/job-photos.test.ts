import { createErrorMatcher } from '@/test/helpers/error-matcher';
import { createDocument, createJob, createRuleContext } from '@/test/helpers/factories';

import { saveJobPhoto } from './job-photos';

const photos = Array.from({ length: 20 }, (_, index) => ({
  imageUri: `photo-${index}.jpg`,
  stage: 'before',
}));
const document = createDocument({ jobs: [createJob({ photos })] });
const savePhoto = (photo) => saveJobPhoto(document, { jobId: 'job-1', photo }, createRuleContext());

test('rejects a 21st photo', () => {
  expect(() => savePhoto({ imageUri: 'photo-20.jpg', stage: 'after' })).toThrow(
    createErrorMatcher('tooManyJobPhotos'),
  );
});

test('changes the stage of an existing photo at the limit', () => {
  const photo = { imageUri: 'photo-3.jpg', stage: 'after' };

  expect(savePhoto(photo).jobs[0].photos[3]).toEqual(photo);
});
