import type { Clipboard } from '../../src/types';

export class FakeClipboard implements Clipboard {
  text: string | null = null;
  shouldFail = false;

  async copy(text: string) {
    if (this.shouldFail) throw new Error('Cannot write to the clipboard');
    this.text = text;
  }
}
