/** @alsoOnAndroid */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { control, fill, openApp, settle, tap, text } from '../support/screenApp';
import { testOnIosOnly } from '../support/testOnIosOnly';

const storedPhotos = () => phone.files().filter(path => path.startsWith('documents/photos'));

test('the camera opens again after each piece, and the queue waits for her', async () => {
  const relaunch = await openApp({ records: [aPiece('cuff', { name: 'Old cuff' })] });
  [1, 2, 3].forEach(() => phone.nextPhoto());
  await tap('List actions', 'Add from photos', 'Take a photo', 'Save and next');

  await fill({ Name: 'Ruby ring' });
  await tap('Rings', 'Save and next');
  await text('Photo 2 of 2');
  await tap('Add to an existing piece', /^Old cuff/);
  await text('Photo 3 of 3');
  await tap('Skip');
  await text('You have 1 new piece. 1 photo stays in the queue for later.');
  await tap('Done');

  await relaunch();
  await tap('1 photo is waiting for a name', 'Same piece as last', 'Photo 1, added');
  await text('Added to Old cuff');
  await tap('Close');
  expect(storedPhotos()).toHaveLength(3);
});

test('names typed faster than the phone empties the field each reach their own photo', async () => {
  await openApp();
  phone.nextPhotos([{}, {}, {}]);
  await tap('Add from photos', 'Choose from library');
  await text('Photo 1 of 3');
  const field = screen.getByLabelText('Name');
  let held = '';
  await act(async () => {
    [...'Ruby ring\nOpal pin\nJade cuff\n'].forEach(key => {
      if (key === '\n') fireEvent(field, 'submitEditing');
      else fireEvent.changeText(field, (held += key));
    });
  });
  await text('You have 3 new pieces.');
  await tap('Photo 2, added');
  await text('Added to Opal pin');
  await tap('Photo 3, added');
  await text('Added to Jade cuff');
  await tap('Close');
});

testOnIosOnly(
  'the warning about an unreadable picture stays when the others are saved',
  async () => {
    await openApp({ records: [aPiece('cuff', { name: 'Old cuff' })] });
    phone.nextPhotos([{}, { isBroken: true, name: 'scan.jpg' }]);
    await tap(/^Old cuff/, 'Add photo', 'Choose from library');
    await control('Open photo');
    await text('These could not be read, and were left out: scan.jpg');
  }
);

test('a form takes several photos, gives up on a slow one, and gets one back after a restart', async () => {
  const relaunch = await openApp();
  phone.nextPhotos([{}, { isBroken: true, name: 'scan.jpg' }, {}]);
  await tap('Add jewelry', 'Add photo', 'Choose from library');
  await text('These could not be read, and were left out: scan.jpg');
  await control('Photo 2');

  let finishLoading;
  phone.nextPhoto({
    loads: new Promise(resolve => {
      finishLoading = resolve;
    }),
  });
  await tap('Add photo', 'Choose from library');
  expect(await control('Save')).toBeDisabled();
  await tap('Stop waiting');
  expect(await control('Save')).toBeEnabled();
  finishLoading();

  phone.nextPhoto({ crop: 'open' });
  await tap('Add photo', 'Take a photo');
  await waitFor(() => expect(phone.sheets).toContain('cropper'));
  await relaunch();
  await control('Photo 3');
  expect(storedPhotos()).toHaveLength(3);
});

testOnIosOnly(
  'acceptance check 11: a photo zooms up to 5x, and a double tap resets it',
  async () => {
    const zoom = () => getAnimatedStyle(screen.getByTestId('zoomed-photo')).transform[2].scale;
    const perform = async (gesture, ...updates) => {
      const events = [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        ...updates,
        { state: State.END },
      ];
      act(() => fireGestureHandler(getByGestureTestId(gesture), events));
      await settle();
    };
    await openApp();
    phone.nextPhoto();
    await tap('Add jewelry', 'Add photo', 'Take a photo');
    await control('Photo 1');
    await fill({ Name: 'Ring' });
    await tap('Save', /^Ring/, 'Open photo');
    await screen.findByTestId('zoomed-photo');

    await perform('pinch', { scale: 9 });
    await waitFor(() => expect(zoom()).toBe(5));
    await perform('double-tap');
    await waitFor(() => expect(zoom()).toBe(1));
  }
);
