import { parseMarkup, serializeNode } from './svgNodes';

const filterMarkup = (markup) => parseMarkup(markup).map(serializeNode).join('');

test('keeps nested shapes and text', () => {
  expect(
    filterMarkup("<g fill='none'><path d='M0 0'/><text x='1'><![CDATA[<5 & 협측]]></text></g>"),
  ).toBe('<g fill="none"><path d="M0 0"></path><text x="1">&#60;5 &#38; 협측</text></g>');
});

test.each([
  ['a script', '<script>alert(1)</script>', ''],
  ['an image', "<image href='file:///a.png'/>", ''],
  ['an event handler', "<rect onload='alert(1)' x='1'/>", '<rect x="1"></rect>'],
  ['a quote in a value', `<rect fill='" onload="a'/>`, '<rect fill="&#34; onload=&#34;a"></rect>'],
])('neutralizes %s from a backup file', (_name, markup, expectedMarkup) => {
  expect(filterMarkup(markup)).toBe(expectedMarkup);
});
