import type { SharingService } from '@/services/sharing/types';

/** Shows what a phone would hand to the share sheet, the print service or another app. */
function showPreview(content: HTMLElement): void {
  const dialog = Object.assign(document.createElement('dialog'), {
    id: 'share-preview',
    onclose: () => dialog.remove(),
  });
  const closeButton = Object.assign(document.createElement('button'), {
    textContent: 'Close preview',
    onclick: () => dialog.close(),
  });
  dialog.style.cssText = 'display:grid;gap:12px;border:0;border-radius:12px;font:14px sans-serif';
  dialog.append(content, closeButton);
  document.body.append(dialog);
  dialog.showModal();
}

function showText(text: string): void {
  const element = Object.assign(document.createElement('pre'), { textContent: text });
  element.style.cssText = 'margin:0;white-space:pre-wrap;overflow-wrap:anywhere';
  showPreview(element);
}

async function showPage({ html }: { html: string }): Promise<void> {
  showPreview(
    Object.assign(document.createElement('iframe'), { srcdoc: html, height: '460', width: '310' }),
  );
}

export const browserSharing: SharingService = {
  print: showPage,
  sharePdf: showPage,
  openUrl: async (url) => showText(url),
  async shareText(text) {
    showText(text);
    return true;
  },
  async shareFile({ fileName, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
