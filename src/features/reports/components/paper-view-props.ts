export type PaperViewProps = {
  html: string;
  label: string;
  /** Web only, where the preview stands beside the form. */
  scrollToChanges?: boolean;
};
