import { screen, waitFor } from '@testing-library/react-native';

import { fill, openModule, press, renderApp, server } from '../../support/app';

async function openImpact(client, tabName) {
  await renderApp(client);
  await openModule('Impact and About');
  if (tabName) {
    await press(tabName, 'tab');
  }
}

async function listPublic(resource, field) {
  const { items } = await server.get(`/public/impact/${resource}`);
  return items.map(item => item[field]);
}

describe('counters', () => {
  let admin;

  beforeEach(async () => {
    admin = await server.signIn('super_admin');
  });

  test('typed rupees reach the devotee app as paise', async () => {
    await openImpact(admin);

    await press('Change “Amount funded”');
    await fill('Amount (₹)', '10,00,001');
    await press('Save');
    await screen.findByText('₹10,00,001');

    const { counters } = await server.get('/public/impact');
    expect(counters.at(-1)).toMatchObject({ key: 'funded', value: 1000001_00 });
  });

  test('a donation changes the hint and not the counter', async () => {
    await openImpact(admin);
    await screen.findByText('The ledger totals ₹0.');

    await admin.post('/donations', {
      donorName: 'Anita',
      amount: 501_00,
      method: 'upi',
    });

    await screen.findByText('The ledger totals ₹501.');
    expect(screen.getAllByText('Not set yet')).toHaveLength(3);
  });
});

describe('as a Content Editor', () => {
  let editor;

  beforeEach(async () => {
    editor = await server.signIn('content_editor');
  });

  test('only the biography and the trustees are offered', async () => {
    await openImpact(editor);
    await screen.findByRole('tab', { name: 'Trustees' });

    expect(
      screen.queryByRole('tab', { name: /Counters|Testimonials/ }),
    ).toBeNull();
  });

  test('a saved biography is public', async () => {
    await openImpact(editor);

    await press('Write the biography');
    await fill('Biography', 'Born in 1952.');
    await press('Save and publish');
    await screen.findByText('Biography published');

    expect((await server.get('/public/impact/bio')).body).toBe('Born in 1952.');
  });

  test('an empty biography is not reported as published', async () => {
    await openImpact(editor);

    await press('Write the biography');
    await press('Save and publish');

    expect(
      await screen.findByText('Devotees see no biography'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Keep editing', 'Theirs'],
    ['Replace it with mine', 'Mine'],
  ])('"%s" after a conflict publishes "%s"', async (answer, expectedBody) => {
    await openImpact(editor);
    await press('Write the biography');
    await fill('Biography', 'Mine');
    await editor.patch('/impact/bio', { body: 'Theirs' });

    await press('Save and publish');
    await press(answer);

    await waitFor(async () =>
      expect((await server.get('/public/impact/bio')).body).toBe(expectedBody),
    );
  });

  test('a trustee is added with a photo', async () => {
    await openImpact(editor, 'Trustees');

    await press('Add trustee');
    await press('Add: Photo');
    await press('Choose from your photos');
    await fill('Name', 'Asha Rao');
    await fill('Title', 'Treasurer');
    await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
    await press('Save');
    await screen.findByRole('button', { name: 'Asha Rao, Treasurer' });

    expect(await listPublic('trustees', 'photoKey')).toEqual([
      expect.any(String),
    ]);
  });

  describe('with two trustees', () => {
    beforeEach(async () => {
      for (const name of ['Asha', 'Uma']) {
        await editor.post('/impact/trustees', { name, title: 'Trustee' });
      }
      await openImpact(editor, 'Trustees');
      await press('Uma, Trustee');
    });

    test('Move changes their public order', async () => {
      await press('Move');
      await press('Move to the start');

      await waitFor(async () =>
        expect(await listPublic('trustees', 'name')).toEqual(['Uma', 'Asha']),
      );
    });

    test('a deleted card is no longer public', async () => {
      await press('Delete');
      await press('Delete card');
      await screen.findByText('Card deleted');

      expect(await listPublic('trustees', 'name')).toEqual(['Asha']);
    });
  });
});

describe('testimonials', () => {
  const submission = { authorName: 'Lata Iyer', text: 'Thank you.' };

  beforeEach(async () => {
    await openImpact(await server.signIn('moderator'));
    await screen.findByText('Nothing to review');
  });

  test('a submission arrives without a refresh, and is public once approved', async () => {
    await server.post('/public/testimonials', submission);

    await press('Approve');
    await screen.findByRole('radio', { name: 'Approved 1' });

    expect(await listPublic('testimonials', 'text')).toEqual(['Thank you.']);
  });

  test('Undo returns a rejected testimonial to the queue', async () => {
    await server.post('/public/testimonials', submission);
    await press('Reject');
    await screen.findByRole('radio', { name: 'Rejected 1' });

    await press('Undo');

    expect(await screen.findByText('Thank you.')).toBeOnTheScreen();
  });

  test('one entered by hand waits for approval', async () => {
    await press('Add testimonial');
    await fill('Devotee’s name', 'Lata Iyer');
    await fill('Their words', 'Thank you.');
    await press('Save');

    expect(
      await screen.findByRole('radio', { name: 'Pending 1' }),
    ).toBeOnTheScreen();
  });
});
