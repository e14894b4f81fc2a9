import { waitFor } from '@testing-library/react-native';

import { FAKE_IMAGE_BASE64 } from '@/dev/fakes/fake-pickers';
import { renderSavedQuote } from '@/test/helpers/quote-screens';
import { pressControl } from '@/test/helpers/screen-actions';

test('Send shares a PDF with the logo, the business name and the number Q-0001', async () => {
  const { services } = await renderSavedQuote({}, { logoUri: 'logo.png' });
  await services.files.images.writeBase64('logo.png', FAKE_IMAGE_BASE64);

  await pressControl('Send');

  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  const [file] = services.shareSheet.sharedFiles;
  expect(file).toMatchObject({ name: 'Q-0001.pdf', mimeType: 'application/pdf' });
  expect(file.text).toContain(`data:image/png;base64,${FAKE_IMAGE_BASE64}`);
  expect(file.text).toContain('Haul Co');
  expect(file.text).toContain('Q-0001');
});
