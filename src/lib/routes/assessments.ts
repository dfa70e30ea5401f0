export type AssessmentRoutes = {
  Tools: undefined;
  /** Quick without a client. For a client it resumes their open draft of that tool, if there is one. */
  Assess: { tool: string; clientId?: string; templateId?: string; assessmentId?: string };
  Result: { assessmentId: string };
  QuickResult: { series: string };
  NewTemplate: { from?: string } | undefined;
  EditTemplate: { templateId: string };
  AdminWording: { tool?: string } | undefined;
};
