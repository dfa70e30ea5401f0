export type ReportRoutes = {
  Reports: undefined;
  /** Starts a draft from whichever of these is given. */
  NewReport: { clientId?: string; assessmentId?: string; productId?: string } | undefined;
  Report: { reportId: string };
};
