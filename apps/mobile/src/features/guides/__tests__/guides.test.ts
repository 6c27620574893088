import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';

import { GUIDES } from '../../../i18n/guides';
import { SUBJECTS } from '../../../rules/training';
import { GuideText } from '../GuideText';

describe.each([
  ['en', /[a-z]/],
  ['zh-Hans', /[一-鿿]/],
  ['ko', /[가-힣]/],
])('in %s', (language, script) => {
  test.each(SUBJECTS)('the %s guide has six parts and shows no stray markdown', (subject) => {
    const { title, summary, body } = GUIDES[language][subject];
    render(createElement(GuideText, { markdown: body }));
    for (const text of [title, summary, body]) expect(text).toMatch(script);
    expect(screen.getAllByRole('heading')).toHaveLength(6);
    expect(screen.queryAllByText(/[*#_~`[\]|<>]/)).toEqual([]);
  });
});
