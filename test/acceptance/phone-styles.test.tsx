import { fireEvent, screen } from '@testing-library/react-native';

import { createDocument, createProfile } from '@/test/helpers/factories';
import { enablePhoneStyles } from '@/test/helpers/phone-styles';
import { renderApp, renderWithCustomer } from '@/test/helpers/render-app';
import { pressControl } from '@/test/helpers/screen-actions';

enablePhoneStyles();

const getOverdueTile = () => screen.getByRole('button', { name: 'Overdue 0' });

test.each([
  ['light', '#F7F7F7'],
  ['dark', '#182229'],
])('a card in the %s appearance has the background %s', async (appearance, backgroundColor) => {
  await renderApp({ document: createDocument({ profile: createProfile({ appearance }) }) });

  expect(getOverdueTile()).toHaveStyle({ backgroundColor, borderRadius: 16, borderWidth: 1 });
});

test('a mounted card follows a change of appearance', async () => {
  await renderApp();

  await pressControl('Settings');
  await pressControl('Dark');
  await pressControl('Back');

  expect(getOverdueTile()).toHaveStyle({ backgroundColor: '#182229' });
});

test('a button dims while it is pressed', async () => {
  await renderWithCustomer();

  fireEvent(screen.getByRole('button', { name: 'New job' }), 'pressIn');

  expect(screen.getByRole('button', { name: 'New job' })).toHaveStyle({
    opacity: expect.closeTo(0.7),
  });
});
