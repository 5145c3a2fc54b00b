import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { LocalFile } from '../files';
import type { Printer } from '../platform';
import type { Disk } from './disk';
import { runWrite } from './storageErrors';

const A4_SIZE_PT = { width: 595, height: 842 };
/** For iOS only. Android takes the margins from the `@page` rule of the HTML. */
const MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };

export function shareFile(disk: Disk, file: LocalFile, mimeType: string): Promise<void> {
  return shareAsync(disk.getUri(file), { mimeType });
}

export function createPrinter(disk: Disk): Printer {
  return {
    async printHtml(html, fileName) {
      const file: LocalFile = { directory: 'exports', name: fileName };
      await runWrite(disk, async () => {
        const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, margins: MARGINS_PT });
        await new File(uri).move(new File(disk.getUri(file)), { overwrite: true });
      });
      await shareFile(disk, file, 'application/pdf');
    },
  };
}
