import { randomUUID } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { completed, putClient, WATERLOW } from '../support/report-cases';
import { newPhone, press, type, visit } from './support';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// Jest replaces font assets with numeric ids, so there is no file to read.
jest.mock('@/lib/documents/embed', () => ({ fontAddress: async () => 'data:font/ttf;base64,' }));

async function writeOnePagePdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Printed page');
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.create();
  file.write(await pdf.save());
  return { uri: file.uri };
}

async function openDraftOffline() {
  const phone = newPhone();
  const { clientId, assessmentIds } = await putClient(phone.account, [completed('waterlow', WATERLOW)]);
  await phone.launchSignedIn();
  await visit('Result', { assessmentId: assessmentIds[0] });
  await press('Generate report');
  await phone.setOnline(false);
  await type('Clinical justification', 'Sits <2 h at a time.');
  return { clientId };
}

async function exportPdf() {
  await press('Export PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  printToFileAsync.mockReset().mockImplementation(writeOnePagePdf);
  shareAsync.mockReset();
});

test('Acceptance check 6: a Waterlow report opens in the share sheet and appears under Reports', async () => {
  await openDraftOffline();
  const file = await exportPdf();

  expect(printToFileAsync.mock.calls[0][0].html).toMatch(
    /Mere Ōtaki[^]*Very high risk[^]*Sits &lt;2 h at a time/,
  );
  expect((await PDFDocument.load(await file.bytes())).getPageCount()).toBe(1);
  await visit('Reports');
  expect(await screen.findByRole('button', { name: /^Share again/ })).toBeTruthy();
});

test('a print failure shows the error and keeps the draft', async () => {
  await openDraftOffline();
  printToFileAsync.mockRejectedValue(new Error('printToFileAsync failed'));
  await press('Export PDF');

  expect(await screen.findByText('Your draft is kept')).toBeTruthy();
  expect(screen.getByDisplayValue('Sits <2 h at a time.')).toBeTruthy();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('Acceptance check 12: deleting a client removes their PDFs from the phone', async () => {
  const { clientId } = await openDraftOffline();
  const file = await exportPdf();
  expect(file.exists).toBe(true);

  await visit('Clients', { clientId });
  await screen.findByText('Timeline');
  await press('More actions');
  await press('Delete client');
  await press('Delete client');
  await waitFor(() => expect(file.exists).toBe(false));
});
