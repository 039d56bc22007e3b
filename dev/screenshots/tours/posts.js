async function findPost(client, search) {
  const { items } = await client.get(`/posts?search=${search}`);
  return items[0];
}

module.exports = [
  {
    name: 'articles',
    role: 'content_editor',
    async run({ press, fill, capture, waitForText, page }) {
      await press('Articles', 'tab');
      await capture('articles');
      await press(/^Ten minutes of stillness/);
      await capture('article-editor');
      await page.getByLabel('Tags', { exact: true }).scrollIntoViewIfNeeded();
      await capture('article-editor-end');
      await press('Preview');
      await capture('article-preview');
      await press('Write');
      await fill('Title', 'Ten minutes of silence');
      await press('More actions');
      await capture('article-actions');
      await press('Delete');
      await capture('article-delete');
      await press('Cancel');
      await page.context().setOffline(true);
      await waitForText('only while you are online');
      await capture('article-read-only');
    },
  },
  {
    name: 'drafts',
    role: 'content_editor',
    async run({ press, fill, capture, waitForText, page, client, server }) {
      await press('Articles', 'tab');
      await press('Write an article');
      await capture('article-new');
      await press('Publish');
      await capture('article-incomplete');
      await fill('Title', 'Evening lamps');
      await fill('Text', `![](media:${'0'.repeat(32)})`);
      await waitForText('Not synced');
      await capture('article-refused');
      await press('Close');
      await press(/^A year in the gaushala/);
      await waitForText(/^Synced$/);
      await page.context().setOffline(true);
      await fill(
        'Text',
        'Forty-two cows came to us. Their day begins at four.',
      );
      await capture('article-offline');
      await press('Close');
      await capture('articles-offline');

      const { id, version } = await findPost(client, 'gaushala');
      const admin = await server.signIn('super_admin');
      const body = 'Forty-three cows came to us this year, and two calves.';
      await admin.patch(`/posts/${id}`, { version, body });
      await page.context().setOffline(false);
      await press(/Two versions/);
      await capture('article-conflict');
      await press('Compare versions');
      await press('Their version', 'tab');
      await capture('article-versions');
    },
  },
  {
    name: 'news',
    role: 'content_editor',
    async run({ press, openModule, capture }) {
      await openModule('News');
      await capture('news');
      await press(/^Registration opens/);
      await capture('news-editor');
      await press('Close');
      await press(/^Programme for/);
      await press('Preview');
      await capture('news-preview');
    },
  },
  {
    name: 'comments',
    role: 'moderator',
    async run({ press, openModule, capture }) {
      await openModule('Comments');
      await capture('comments');
      await press('Select several');
      await press(/We read this aloud/, 'checkbox');
      await capture('comments-selection');
      await press('Stop selecting');
      await press('Reply');
      await capture('comment-reply');
      await press('Close');
      await press('Add a comment');
      await press(/^Ten minutes/);
      await press('Save');
      await capture('comment-form');
      await press('Close');
      await press('By article', 'tab');
      await capture('comment-threads');
      await press(/^Ten minutes/);
      await capture('comment-thread');
    },
  },
  {
    name: 'empty',
    isEmpty: true,
    async run({ openModule, capture }) {
      await openModule('Articles');
      await capture('articles-empty');
      await openModule('Comments');
      await capture('comments-empty');
    },
  },
];
