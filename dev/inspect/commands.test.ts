import { describe, expect, it } from 'vitest';

import { COMMANDS } from './commands';

function runCommand(commandName: string, parameters: string[], fileText: string): unknown {
  return COMMANDS.get(commandName)?.run(Buffer.from(fileText), parameters);
}

describe('inspect commands', () => {
  it('split-sentences returns the sentences of the file', () => {
    expect(runCommand('split-sentences', ['en'], 'Hello. Bye.\n')).toEqual(['Hello.', 'Bye.']);
  });

  it('list-tokens returns one array for each line, empty lines included', () => {
    expect(runCommand('list-tokens', ['en'], 'Hi, you.\r\n\r\nBye\r\n')).toEqual([
      ['Hi', 'you'],
      [],
      ['Bye'],
    ]);
  });

  it('parse-subtitles returns the timed lines', () => {
    expect(
      runCommand('parse-subtitles', ['en'], '1\n00:00:01,000 --> 00:00:02,000\nHello\n'),
    ).toEqual([{ text: 'Hello', startMs: 1000, endMs: 2000 }]);
  });

  it('rejects an unsupported language by name', () => {
    expect(() => runCommand('list-tokens', ['zh'], '')).toThrow(
      'lang must be one of en, zh-Hant, zh-Hans, ja, ko, es, fr, de, received "zh"',
    );
  });
});
