import type { Printer } from '../platform';

const FRAME_ID = 'print-frame';

export const printer: Printer = {
  /** The browser takes the PDF's file name from the title of `html`. */
  async printHtml(html) {
    // Not every browser reports the end of printing, so the frame stays until the next call.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.hidden = true;
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
