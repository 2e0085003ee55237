import type { SharingService } from '@/lib/services/services';

const REPORT_FRAME_ID = 'report-frame';

export const browserSharing: SharingService = {
  async shareCsv(fileName, csvText) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([csvText], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  /** Opens the browser's print dialog on the report, where it can be saved as a PDF. */
  async sharePdf(fileName, html) {
    document.getElementById(REPORT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: REPORT_FRAME_ID, title: fileName, srcdoc: html });
    frame.style.cssText = 'position: fixed; visibility: hidden';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
