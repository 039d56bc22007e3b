import { screen } from '@testing-library/react-native';

import { fill, openModule, press, renderApp, server } from '../../support/app';
import {
  buildPickedFile,
  uploadTestFile,
} from '../../support/fakeMediaAdapters';
import { failRequest, interceptRequests } from '../../support/network';

const PDF_FILE = buildPickedFile({
  name: 'scan.pdf',
  mime: 'application/pdf',
  content: '%PDF-1.4\n%%EOF\n',
});

let editor;
let fileKey;
let restoreRequests;

beforeEach(async () => {
  editor = await server.signIn('content_editor');
  fileKey = await uploadTestFile(editor);
  await editor.post('/archive', {
    outlet: 'Herald',
    date: '2026-11-09',
    fileKey,
  });
  restoreRequests = () => {};
});

afterEach(() => restoreRequests());

async function openArchive() {
  const adapters = await renderApp(editor);
  await openModule('News');
  await press('Archive', 'tab');
  return adapters;
}

async function startFailingReplacement() {
  restoreRequests = interceptRequests((request, send) =>
    request.url.endsWith('/media') ? failRequest() : send(),
  );
  await openArchive();
  await press(/^Herald/);
  await press('More actions');
  await press('Edit clipping');
  await press('Replace: Scan');
  await press('Take a photo');
  await screen.findByText('1 file wasn’t uploaded');
}

test('an added PDF scan opens in the viewer', async () => {
  const { filePicker } = await openArchive();
  filePicker.setFiles(PDF_FILE);

  await press('Add clipping');
  await press('Add: Scan');
  await press('Choose a file');
  await screen.findByRole('button', { name: 'Replace: Scan' });
  await fill('Publication or channel', 'Seva Monthly');
  await press('Save');
  await press(/Seva Monthly/);

  expect(
    await screen.findByText('PDF: clipping-2027-01-10.pdf'),
  ).toBeOnTheScreen();
});

test('a clipping needs a scan', async () => {
  await openArchive();

  await press('Add clipping');
  await press('Save');

  expect(await screen.findByText('Add a file.')).toBeOnTheScreen();
});

test('a form cannot be saved without its unfinished upload', async () => {
  await startFailingReplacement();

  await press('Save');

  expect(await screen.findByText(/^Wait for the upload/)).toBeOnTheScreen();
});

test('dismissing a failed replacement keeps the earlier scan', async () => {
  await startFailingReplacement();

  await press('Dismiss');
  await press('Save');
  await screen.findByText('Clipping saved');

  expect((await editor.get('/archive')).items[0].fileKey).toBe(fileKey);
});

test('a search without a match says so', async () => {
  await openArchive();

  await fill('Publication or caption', 'Chronicle');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('a deleted clipping leaves the grid', async () => {
  await openArchive();

  await press(/^Herald/);
  await press('More actions');
  await press('Delete clipping');
  await screen.findByText('Delete this clipping?');
  await press('Delete clipping');

  expect(await screen.findByText('No clippings yet')).toBeOnTheScreen();
});
