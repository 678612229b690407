import type { PageFormat } from '@Domain/Schedule/Export/pageFormat';

export interface PdfDocument {
  fileName: string;
  html: string;
  page: PageFormat;
}

export interface TextFile {
  fileName: string;
  mimeType: 'text/csv' | 'text/calendar';
  content: string;
}

/** Each method opens the system share sheet, and resolves if the user cancels it. */
export interface ExportService {
  sharePdf(document: PdfDocument): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  shareMessage(message: string): Promise<void>;
}
