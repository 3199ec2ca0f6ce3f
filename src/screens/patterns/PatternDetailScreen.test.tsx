import { failWith, NO_RESPONSE, renderApp } from '../../../test/app';

import { screen, waitFor } from '@testing-library/react-native';

import {
  createPatternDetail,
  createPatternPage,
  createPatternSummary,
  createStashDetail,
  createStashEntry,
  WORSTED,
} from '../../../test/fixtures/catalog';

const SCARF = createPatternDetail();
const SIZED_HAT = createPatternDetail({
  summary: createPatternSummary({
    minYards: 180,
    maxYards: 260,
    sizes: [
      { label: 'Child', yards: 180 },
      { label: 'Adult', yards: 260 },
    ],
  }),
});
const ROUTE = ['PatternDetail', { patternId: 1 }];

function stubStash(details) {
  return {
    'GET /stash': { items: details.map(({ entry }) => entry) },
    'GET /stash/details': ({ query }) => ({
      items: details.filter(({ entry }) => query.getAll('id').includes(String(entry.id))),
    }),
  };
}

function renderDetail(detail, entries = [], api = {}) {
  return renderApp({
    route: ROUTE,
    api: {
      'GET /patterns/filters': { groups: [] },
      'GET /patterns/{patternId}': detail,
      ...stubStash(entries.map((entry) => createStashDetail(createStashEntry(entry)))),
      ...api,
    },
  });
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

test('the detail shows the data of its row before the record loads', async () => {
  const app = await renderApp({
    api: {
      'GET /patterns': createPatternPage([SCARF.summary]),
      'GET /patterns/{patternId}': NO_RESPONSE,
    },
  });

  await app.user.press(await findButton(/^Lantern Scarf/));

  expect(screen.getByRole('heading', { name: 'Lantern Scarf' })).toBeOnTheScreen();
});

test('the record adds the gauge, needles, sizes, difficulty and notes', async () => {
  await renderDetail(SCARF);

  await screen.findByText(SCARF.notes);

  for (const text of ['22 sts = 4 in', 'US 6 · 4 mm', 'One size', 'Easy · 2.4 of 10']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  [600, 'Brook Merino, In your stash, Sea Glass · 600 yd · 100 yd to spare'],
  [460, 'Brook Merino, 40 yd short, Sea Glass · 460 yd'],
  [null, 'Brook Merino, Unknown, Sea Glass · yardage not recorded'],
])('a DK entry of %s yards against 500 reads "%s"', async (totalYards, expected) => {
  await renderDetail(SCARF, [{ totalYards }]);
  expect(await findButton(expected)).toBeOnTheScreen();
});

test('an entry of another weight is not a candidate', async () => {
  await renderDetail(SCARF, [{ weight: WORSTED }]);
  expect(await screen.findByText('You have no DK yarn in your stash.')).toBeOnTheScreen();
});

test('allocated yarn stays subtracted after a restart without a connection', async () => {
  const detail = createStashDetail(createStashEntry(), { availableYards: 100, isAllocated: true });
  const expected = 'Brook Merino, 400 yd short, Sea Glass · 100 yd left · 500 yd in projects';
  const app = await renderDetail(SCARF, [], stubStash([detail]));
  await findButton(expected);

  await app.setOffline(true);
  await app.restart();
  await app.navigate(...ROUTE);

  await findButton(expected);
  expect(screen.queryByText('In your stash')).toBeNull();
});

test('an entry that was used up since the stash loaded is dropped', async () => {
  await renderDetail(SCARF, [{}], { 'GET /stash/details': { items: [] } });
  expect(await screen.findByText('You have no DK yarn in your stash.')).toBeOnTheScreen();
});

test('a failed allocation check is disclosed', async () => {
  await renderDetail(SCARF, [{}], { 'GET /stash/details': failWith(403, 'forbidden') });
  expect(await findButton(/^Brook Merino, Enough if unused.*couldn’t check/)).toBeOnTheScreen();
});

test('nothing says "In your stash" before the allocation is known', async () => {
  await renderDetail(SCARF, [{}], { 'GET /stash/details': NO_RESPONSE });
  await findButton(/^Brook Merino, Checking…/);
  expect(screen.queryByText('In your stash')).toBeNull();
});

test('the largest size applies until one is chosen', async () => {
  await renderDetail(SIZED_HAT, [{ totalYards: 200 }]);
  expect(await findButton(/^Brook Merino, 60 yd short/)).toBeOnTheScreen();
});

test('the chosen size is kept after a restart', async () => {
  const app = await renderDetail(SIZED_HAT, [{ totalYards: 200 }]);
  await app.user.press(await screen.findByRole('radio', { name: 'Child' }));

  await app.restart();
  await app.navigate(...ROUTE);

  expect(await findButton(/^Brook Merino, In your stash/)).toBeOnTheScreen();
});

test('"See all" lists the candidates that the panel omits', async () => {
  const entries = [1, 2, 3, 4, 5].map((id) => ({ id, name: `Yarn ${id}`, totalYards: 500 + id }));
  const app = await renderDetail(SCARF, entries);
  const seeAllButton = await findButton('See all 5 yarns');
  expect(screen.queryByText('Yarn 5')).toBeNull();

  await app.user.press(seeAllButton);

  expect(await screen.findByText('Yarn 5')).toBeOnTheScreen();
});

test.each([
  [/^Brook Merino, In your stash/, 'StashDetail'],
  ['Fellside DK, Suggested · 5 skeins of 123 yd', 'YarnDetail'],
  ['Projects', 'ProjectGallery'],
  ['Cast on', 'CastOn'],
])('the button %s opens %s', async (buttonName, expected) => {
  const yarn = { yarnId: 5, name: 'Fellside DK', yardsPerSkein: 123, thumbUrl: null };
  const app = await renderDetail(SCARF, [{}], {
    'GET /patterns/{patternId}/yarns': { items: [yarn] },
  });

  await app.user.press(await findButton(buttonName));

  expect(app.getRouteName()).toBe(expected);
});

test('a pattern without a download has no PDF button', async () => {
  await renderDetail({ ...SCARF, hasDownload: false });
  await screen.findByText(SCARF.notes);
  expect(screen.queryByRole('button', { name: 'PDF' })).toBeNull();
});

test('Share sends the link to the pattern on Ravelry', async () => {
  const app = await renderDetail(SCARF);
  await app.user.press(await findButton('Share'));
  expect(app.services.sharing.shareText).toHaveBeenCalledWith(SCARF.ravelryUrl);
});

test('the photo viewer requests the large rendition of the opened photo', async () => {
  const app = await renderDetail(SCARF, [], {
    'GET /photos/{photoId}/large': { url: 'https://images.test/large.jpg' },
  });

  await app.user.press(await findButton(/^Photo 1 of 1/));

  await waitFor(() => expect(app.api.getCalls('GET /photos/{photoId}/large')).toHaveLength(1));
});
