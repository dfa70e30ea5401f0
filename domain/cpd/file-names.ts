import { fileNameFor } from '../documents/paper';
import { yearName, type CpdYear } from './year';

export const certificateFileName = ({ title }: { title: string }): string =>
  fileNameFor(`Certificate ${title}`, 'pdf');

export const summaryFileName = (year: CpdYear, holder: string): string =>
  fileNameFor(`CPD summary ${yearName(year).replace('–', '-')} ${holder}`, 'pdf');
