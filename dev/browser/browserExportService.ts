import type { ExportService } from '@Services/Export/ExportService';

async function downloadFile(fileName: string, type: string, content: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Downloads files instead of sharing them. A PDF arrives as its HTML source. */
export const browserExportService: ExportService = {
  sharePdf: ({ fileName, html }) => downloadFile(`${fileName}.html`, 'text/html', html),
  shareTextFile: ({ fileName, mimeType, content }) => downloadFile(fileName, mimeType, content),
  shareMessage: (message) => downloadFile('message.txt', 'text/plain', message),
};
