import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';

import { AiMarkdown } from './AiMarkdown';

function renderMarkdown(text: string) {
  render(<AiMarkdown text={text} language="zh-Hant" state="whole" />);
}

describe('AiMarkdown', () => {
  it('ends bold between CJK punctuation and a letter', () => {
    renderMarkdown('**「將就」**表示勉強接受');
    expect(screen.getByText('「將就」')).toHaveStyle({ fontWeight: '700' });
  });

  it('loads no image', () => {
    renderMarkdown('![photo](https://example.com/photo.png)');
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  it.each(['[more](https://example.com)', '<https://example.com>'])(
    'opens no link for %s',
    (text) => {
      renderMarkdown(text);
      fireEvent.press(screen.getByText(text));
      expect(Linking.openURL).not.toHaveBeenCalled();
    },
  );

  it('shows HTML as text', () => {
    renderMarkdown('<b>bold</b>');
    expect(screen.getByText('<b>bold</b>')).toBeOnTheScreen();
  });

  it('keeps the text of headings, lists, tables and code', () => {
    renderMarkdown('# One\n\n- Two\n\n| Three |\n|---|\n| Four |\n\n```\nFive\n```');
    expect(screen.getAllByText(/^(One|Two|Three|Four|Five)$/)).toHaveLength(5);
  });

  it('keeps its views mounted as a reply grows', () => {
    render(<AiMarkdown text={'One\n\nTwo'} language="en" state="streaming" />);
    const paragraph = screen.getByText('One');
    screen.rerender(<AiMarkdown text={'One\n\nTwo three'} language="en" state="streaming" />);
    expect(screen.getByText('One') === paragraph).toBe(true);
  });
});
