import { describe, expect, it } from 'vitest';

import { assertSizeAllowed } from './reservation';

describe('assertSizeAllowed', () => {
  it('accepts exactly 500 MB', () => {
    expect(() => assertSizeAllowed(500_000_000, 500_000_000)).not.toThrow();
  });

  it('names the file limit, not the quota, for one byte more', () => {
    expect(() => assertSizeAllowed(500_000_001, 500_000_000)).toThrow(
      'The file exceeds 500000000 bytes',
    );
  });
});
