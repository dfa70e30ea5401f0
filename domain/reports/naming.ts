/** An address on the server, never a place on a device: an app's folders move when it is updated. */
export const reportPdfPath = (reportId: string): string => `/api/reports/${reportId}/pdf`;
