import '../../test/app/environment';

import { activateAccount } from './createStore';
import { updateReadingPosition, useReadingPositionStore } from './readingPositionStore';

test.each([{ pageNumber: 0 }, { guideOffset: NaN }])(
  'the invalid change %p leaves the stored positions readable',
  (changes) => {
    activateAccount(1);
    updateReadingPosition('charts', { pageNumber: 7 });
    const expected = useReadingPositionStore.getState();

    updateReadingPosition('text', changes);

    activateAccount(1);
    expect(useReadingPositionStore.getState()).toEqual(expected);
  },
);
