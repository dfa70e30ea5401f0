export const REPORTS_SHOWN = ['all', 'draft', 'issued'] as const;
export type ReportsShown = (typeof REPORTS_SHOWN)[number];

export type ReportRoutes = {
  Reports: { show?: ReportsShown } | undefined;
  /** Starts a draft from whichever of these is given. */
  NewReport: { clientId?: string; assessmentId?: string; productId?: string } | undefined;
  Report: { reportId: string };
};
