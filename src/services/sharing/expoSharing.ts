import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { PrintableDocument, SharedFile, SharingService } from './types';

const toPrintOptions = ({ html, widthPoints, heightPoints }: PrintableDocument) => ({
  html,
  width: widthPoints,
  height: heightPoints,
  // Android's WebView otherwise applies the system font scale, and the text overflows the paper.
  textZoom: 100,
});

async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName.replace(/[^\w.-]+/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export const expoSharing: SharingService = {
  shareFile,
  async shareText(text) {
    return (await Share.share({ message: text })).action === Share.sharedAction;
  },
  async sharePdf(document) {
    const { uri } = await printToFileAsync(toPrintOptions(document));
    await shareFile({
      fileName: document.fileName,
      mimeType: 'application/pdf',
      content: await new File(uri).bytes(),
    });
  },
  async print(document) {
    try {
      await printAsync(toPrintOptions(document));
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  async openUrl(url) {
    await openURL(url);
  },
};
