import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fill,
  openModule,
  press,
  renderApp,
  server,
  setConnected,
  waitForSharedFile,
} from '../../support/app';
import {
  getCsvLines,
  submitInquiry,
  submitRegistration,
  submitVolunteer,
} from '../../support/people';

let moderator;

beforeEach(async () => {
  moderator = await server.signIn('moderator');
});

async function openQueue(name) {
  const adapters = await renderApp(moderator);
  await openModule(name);
  return adapters;
}

const findTab = name => screen.findByRole('tab', { name });

async function exportNames(adapters) {
  await press('Export');
  await press('CSV file');
  const [, ...rows] = getCsvLines(await waitForSharedFile(adapters));
  return rows.map(row => row.split(',')[0]);
}

describe('volunteers', () => {
  async function addApprovedVolunteer(name, fields) {
    const { id } = await submitVolunteer(name, fields);
    await moderator.post(`/volunteers/${id}/approve`);
  }

  test('an application appears without a refresh', async () => {
    await openQueue('Volunteers');
    await screen.findByText('No applications waiting');

    await submitVolunteer('Nisha');

    expect(await screen.findByText('Nisha')).toBeOnTheScreen();
  });

  test('Undo returns an approved application to pending', async () => {
    await submitVolunteer('Nisha');
    await openQueue('Volunteers');
    await press('Approve Nisha');
    await findTab('Pending 0');

    await press('Undo');

    expect(await findTab('Pending 1')).toBeOnTheScreen();
  });

  test('a rejected application is listed with its reason', async () => {
    await submitVolunteer('Nisha');
    await openQueue('Volunteers');

    await press('Reject Nisha');
    await fill('Reason for rejecting', 'Lives too far away');
    await press('Reject application');
    await press('Rejected 1', 'tab');

    expect(await screen.findByText('Lives too far away')).toBeOnTheScreen();
  });

  test('the second reviewer is told who decided first', async () => {
    const { id } = await submitVolunteer('Nisha');
    const admin = await server.signIn('super_admin');
    await openQueue('Volunteers');
    await press('Reject Nisha');
    await fill('Reason for rejecting', 'Lives too far away');
    await admin.post(`/volunteers/${id}/approve`);

    await press('Reject application');

    expect(
      await screen.findByText(/^Meera Joshi has already reviewed/),
    ).toBeOnTheScreen();
  });

  test('the roster has a heading for each area', async () => {
    await addApprovedVolunteer('Manoj', { area: 'maintenance' });
    await addApprovedVolunteer('Nisha', { area: 'food' });
    await openQueue('Volunteers');

    await press('Approved 2', 'tab');

    for (const name of ['Food service', 'Maintenance']) {
      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  test('an approved volunteer moves back to pending', async () => {
    await addApprovedVolunteer('Nisha');
    await openQueue('Volunteers');
    await press('Approved 1', 'tab');
    await press(/^Nisha/);

    await press('Move back to pending');

    expect(await screen.findByText('Nisha is pending again')).toBeOnTheScreen();
  });

  test('the export holds the chosen area and status', async () => {
    await addApprovedVolunteer('Manoj', { area: 'maintenance' });
    await addApprovedVolunteer('Nisha', { area: 'food' });
    await submitVolunteer('Sunil', { area: 'food' });
    const adapters = await openQueue('Volunteers');

    await press('Approved 2', 'tab');
    await press('Food service', 'radio');

    expect(await exportNames(adapters)).toEqual(['Nisha']);
  });

  test('a walk-in is added without an e-mail address', async () => {
    await openQueue('Volunteers');

    await press('Add volunteer');
    await fill('Name', 'Nisha');
    await fill('Phone', '98200 00001');
    await press('Save');

    expect(await findTab('Pending 1')).toBeOnTheScreen();
  });

  test('an application cannot be approved offline', async () => {
    await submitVolunteer('Nisha');
    const adapters = await openQueue('Volunteers');
    const button = await screen.findByRole('button', { name: 'Approve Nisha' });

    await setConnected(adapters, false);

    expect(button).toBeDisabled();
  });
});

describe('inbox', () => {
  async function listNames(state) {
    const { items } = await moderator.get(`/inquiries?state=${state}`);
    return items.map(inquiry => inquiry.name).sort();
  }

  test('a new message raises the badge without a refresh', async () => {
    await openQueue('Inbox');
    await screen.findByText('You’re all caught up');

    await submitInquiry('Ravi');

    expect(await findTab('Inbox, 1 waiting')).toBeOnTheScreen();
  });

  test('a resolved message moves to its tab', async () => {
    await submitInquiry('Ravi');
    await openQueue('Inbox');
    await press(/Ravi/);

    await press('Resolve');
    await screen.findByText('You’re all caught up');
    await press('Resolved', 'tab');

    expect(await screen.findByText('Ravi')).toBeOnTheScreen();
  });

  test('a message that is marked unread stays unread', async () => {
    const { id } = await submitInquiry('Ravi');
    await openQueue('Inbox');
    await press(/Ravi/);

    await press('Mark as unread');

    await screen.findByText('Marked as unread');
    await screen.findByRole('button', { name: /^Unread, Ravi/ });
    expect((await moderator.get(`/inquiries/${id}`)).read).toBe(false);
  });

  test('several messages are archived at once', async () => {
    for (const name of ['Ravi', 'Spam 1', 'Spam 2']) {
      await submitInquiry(name);
    }
    await openQueue('Inbox');

    fireEvent(await screen.findByText('Spam 1'), 'longPress');
    await press(/Spam 2/, 'checkbox');
    await press('Archive');

    await screen.findByText('2 messages archived');
    expect(await listNames('archived')).toEqual(['Spam 1', 'Spam 2']);
  });

  test('Undo restores an archived selection', async () => {
    await submitInquiry('Ravi');
    await openQueue('Inbox');
    await press('Select messages');
    await press('Select all');
    await press('Archive');

    await press('Undo');

    await waitFor(async () =>
      expect(await listNames('open')).toEqual(['Ravi']),
    );
  });

  test('a reply opens the mail app with the subject as text', async () => {
    await submitInquiry('Ravi', { subject: 'Hall&bcc=x@example.org' });
    const adapters = await openQueue('Inbox');
    await press(/Ravi/);

    await press('Reply by e-mail');

    expect(adapters.device.openUrl).toHaveBeenCalledWith(
      'mailto:sender@example.org?subject=Re%3A%20Hall%26bcc%3Dx%40example.org',
    );
  });

  test('a message that was never opened can be read offline', async () => {
    await submitInquiry('Ravi');
    const adapters = await openQueue('Inbox');
    await screen.findByText('Ravi');
    await setConnected(adapters, false);

    await press(/Ravi/);

    expect(await screen.findByText('Reply by e-mail')).toBeOnTheScreen();
  });

  test('a phone call is added as a message', async () => {
    await openQueue('Inbox');

    await press('Add message');
    await fill('From', 'Ravi');
    await fill('Subject', 'Parking');
    await fill('Message', 'Asked about parking for a bus.');
    await press('Save');

    await screen.findByText('Message added');
    expect(await listNames('open')).toEqual(['Ravi']);
  });
});

describe('registrations', () => {
  test.each([
    ['Confirm', 'Confirmed 1'],
    ['Waitlist', 'Waitlisted 1'],
    ['Cancel', 'Cancelled 1'],
  ])('%s changes the count to %s', async (action, tabName) => {
    await submitRegistration('Uma');
    await openQueue('Registrations');

    await press(`${action}: Uma`);

    expect(await findTab(tabName)).toBeOnTheScreen();
  });

  test('Undo of a later change restores the previous status', async () => {
    const { id } = await submitRegistration('Uma');
    await moderator.post(`/registrations/${id}/waitlist`);
    await openQueue('Registrations');
    await press('Change status: Uma');
    await press('Confirm registration');
    await findTab('Waitlisted 0');

    await press('Undo');

    expect(await findTab('Waitlisted 1')).toBeOnTheScreen();
  });

  test('the counts follow the programme filter', async () => {
    await submitRegistration('Uma', { programme: 'yoga' });
    await submitRegistration('Asha', { programme: 'clinic' });
    await openQueue('Registrations');

    await press('Programme');
    await press('Health clinic', 'radio');

    expect(await findTab('All 1')).toBeOnTheScreen();
  });

  test('the export holds the chosen session', async () => {
    await submitRegistration('Uma', { sessionLabel: 'Morning batch' });
    await submitRegistration('Asha', { sessionLabel: 'Evening batch' });
    const adapters = await openQueue('Registrations');

    await press('Session');
    await press('Evening batch', 'radio');

    expect(await exportNames(adapters)).toEqual(['Asha']);
  });

  test('the call button dials the number', async () => {
    await submitRegistration('Uma');
    const adapters = await openQueue('Registrations');

    await press('Call Uma');

    expect(adapters.device.openUrl).toHaveBeenCalledWith('tel:+919820000002');
  });

  test('a walk-in joins a suggested session', async () => {
    await submitRegistration('Uma', { sessionLabel: 'Morning batch' });
    await openQueue('Registrations');

    await press('Add registration');
    await press('Yoga', 'radio');
    await press('Morning batch', 'radio');
    await fill('Name', 'Asha');
    await fill('Phone', '98200 00003');
    await press('Save');

    await findTab('All 2');
    await waitFor(() =>
      expect(screen.getAllByText('Yoga · Morning batch')).toHaveLength(2),
    );
  });
});
