import { markup } from './markup';

test('escapes text in content and attributes', () => {
  const text = `<oak> & 36" 'door'`;

  expect(String(markup`<p title="${text}">${text}</p>`)).toBe(
    '<p title="&lt;oak&gt; &amp; 36&quot; &#39;door&#39;">&lt;oak&gt; &amp; 36&quot; &#39;door&#39;</p>',
  );
});

test('embeds nested markup without escaping it again', () => {
  expect(String(markup`<p>${[markup`<b>${'&'}</b>`, '<']}</p>`)).toBe('<p><b>&amp;</b>&lt;</p>');
});

test('renders nothing for false, null and undefined', () => {
  expect(String(markup`a${false}${null}${undefined}b`)).toBe('ab');
});
