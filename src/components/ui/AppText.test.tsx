import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { LanguageContext } from '../../hooks/useLanguage';
import { AppText } from './AppText';

function renderText(language, text, props = {}) {
  render(
    <LanguageContext value={language}>
      <AppText testID="text" {...props}>
        {text}
      </AppText>
    </LanguageContext>,
  );
  return screen.getByTestId('text');
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en', 'Casting ring', {}, 'PlusJakartaSans_500Medium'],
  ['ko', 'CAD', {}, 'Pretendard-Medium'],
  ['en', '주조링', {}, 'Pretendard-Medium'],
  ['ko', '오답노트', { variant: 'title' }, 'Jua_400Regular'],
  ['ko', '근심·원심', { variant: 'title' }, 'Jua_400Regular'],
  ['ko', '똠방각하', { variant: 'title' }, 'Pretendard-Bold'],
  ['en', 'My note', { variant: 'title', isUserText: true }, 'Pretendard-Bold'],
])('in %s, "%s" with %j is drawn in %s', (language, text, props, fontFamily) => {
  expect(renderText(language, text, props)).toHaveStyle({ fontFamily });
});

test('a heading in Jua draws its middle dot in Pretendard', () => {
  expect(renderText('ko', '근심·원심', { variant: 'title' })).toHaveTextContent('근심·원심');
  expect(screen.getByText('·')).toHaveStyle({ fontFamily: 'Pretendard-Bold' });
});

test('iOS is told to break Korean between words', () => {
  expect(renderText('ko', '주조 링').props.lineBreakStrategyIOS).toBe('hangul-word');
});

test('on Android, word joiners leave only the spaces as line breaks', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const [text] = renderText('ko', '1 주조링은 2mm이다.').props.children;
  expect(text.replaceAll('\u2060', '+')).toBe('1 주+조+링+은 2mm+이+다+.');
});
