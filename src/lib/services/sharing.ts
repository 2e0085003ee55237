import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { SharingService } from './services';

// The page is US Letter, the default on both platforms.
const PRINT_OPTIONS = {
  // In points. iOS ignores the report's CSS page margins, and Android ignores these.
  margins: { top: 43, right: 43, bottom: 43, left: 43 },
  // In percent. Left unset, Android's WebView scales the report by the phone's font size.
  textZoom: 100,
};

/** Clears earlier exports. The newest stays, as its recipient may read it after the sheet closes. */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

export const shareSheet: SharingService = {
  async shareCsv(fileName, csvText) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(csvText);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async sharePdf(fileName, html) {
    const file = prepareExportFile(fileName);
    const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
