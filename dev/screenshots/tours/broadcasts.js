module.exports = [
  {
    name: 'compose',
    role: 'content_editor',
    async run({ press, fill, waitForText, capture, page }) {
      await press('Broadcasts', 'tab');
      await press('New broadcast');
      await press('Send broadcast');
      await capture('broadcast-compose-errors');
      await fill('Title', 'Morning darshan');
      await fill('Message', 'Doors open at 5:45. Arti begins at 6.');
      await press(/^Topic:/);
      await capture('broadcast-topic-sheet');
      await press('Daily arti', 'radio');
      await press(/^Opens:/);
      await capture('broadcast-link-events');
      await press('Link', 'radio');
      await capture('broadcast-link-typed');
      await press('Event', 'radio');
      await press('Morning arti');
      await press('Send broadcast');
      await capture('broadcast-send-confirmation');
      await press('Cancel');
      await press('Schedule', 'radio');
      await page.locator('select').last().selectOption('alternate');
      await waitForText(/^Next: /);
      await page.getByText(/^Next: /).scrollIntoViewIfNeeded();
      await capture('broadcast-compose');
    },
  },
  {
    name: 'manage',
    role: 'content_editor',
    async run({ press, waitForText, capture, page }) {
      await press('Broadcasts', 'tab');
      await capture('broadcasts-scheduled');
      await press(/^Morning darshan/);
      await capture('broadcast-detail');
      await press('Delete “Morning darshan”');
      await capture('broadcast-delete');
      await press('Cancel');
      await press('Back');
      await press('Log', 'tab');
      await capture('broadcasts-log');
      await press('Push topics');
      await capture('topics');
      await press('New topic');
      await capture('topic-form');
      await press('Close');
      await press('Back');
      await press('Scheduled', 'tab');
      await page.context().setOffline(true);
      await waitForText('Offline.');
      await capture('broadcasts-offline');
    },
  },
  {
    name: 'empty',
    role: 'content_editor',
    isEmpty: true,
    async run({ press, waitForText, capture, page }) {
      // The dev server always has a sender, so this answers as a server without one does.
      await page.route('**/broadcasts/delivery', async route =>
        route.fulfill({
          response: await route.fetch(),
          json: { isConnected: false, maxAttemptCount: 4 },
        }),
      );
      await press('Broadcasts', 'tab');
      await waitForText('Delivery is not connected');
      await capture('broadcasts-empty');
      await press('Log', 'tab');
      await capture('broadcasts-log-empty');
      await press('Push topics');
      await capture('topics-empty');
    },
  },
];
