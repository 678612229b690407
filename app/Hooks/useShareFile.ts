import { useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import type { ExportService } from '@Services/Export/ExportService';

import { showErrorMessage } from './flashMessages';

interface ShareFileState {
  isSharing: boolean;
  /** Shows a failure of `runExport` to the user. */
  shareFile(runExport: (exportService: ExportService) => Promise<void>): Promise<void>;
}

export function useShareFile(): ShareFileState {
  const services = useServices();
  const [isSharing, setIsSharing] = useState(false);

  return {
    isSharing,
    async shareFile(runExport) {
      setIsSharing(true);
      try {
        await runExport(services.export);
      } catch (error) {
        console.error('export failed', error);
        showErrorMessage(
          "The file couldn't be created. Check your phone's free space and try again.",
        );
      } finally {
        setIsSharing(false);
      }
    },
  };
}
