import { html } from '../markup';

test('escapes text in content and in attributes', () => {
  const text = '"<b>&';

  expect(html`<p title="${text}">${text}</p>`.source).toBe(
    '<p title="&quot;&lt;b&gt;&amp;">&quot;&lt;b&gt;&amp;</p>',
  );
});

test('escapes nested markup only once', () => {
  const parts = ['&', 0].map((text) => html`<i>${text}</i>`);

  expect(html`<p>${parts}</p>`.source).toBe('<p><i>&amp;</i><i>0</i></p>');
});

test('omits false and undefined', () => {
  expect(html`<p>${false}${undefined}</p>`.source).toBe('<p></p>');
});
