// Loaded on demand, and only where the device prints a PDF itself.
export { certificatePaper } from '@domain/cpd/certificate-paper';
export { summaryPaper } from '@domain/cpd/summary-paper';
