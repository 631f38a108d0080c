import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { t } from '@/i18n';
import { launch, onboard, pass, pathname, pictures, press, type, visit } from '@/testing/app';
import { REENCODED_PHOTO } from '@/testing/fakes/pickers';
import { disk, files, newPhone, pickers, storage, system } from '@/testing/phone';

const TITLE = 'عجة جدتي';
const SAVE = new RegExp(`^${t('save')}$`);

const photosShown = () => pictures().flatMap((uri) => (uri.startsWith('file:') ? [files.byUri.get(uri)] : []));

beforeEach(async () => {
  onboard();
  await launch('/me/recipes');
  await press(t('newRecipe'));
  await type(t('title'), TITLE);
  await type(t('ingredientNumber', { number: 1 }), 'بيض');
  await type(t('step', { step: 1 }), 'يُخفق البيض ويُقلى.');
});

test('check 10, user recipe lifecycle: it is found, its new title shows, and deleting it removes its slots', async () => {
  await press(SAVE);
  await press(t('tab.search'), 'tab');
  await type(t('searchField'), 'عجة');
  await press(new RegExp(TITLE));
  await press(t('addToPlan'));
  await press(new RegExp(t('confirmPlan')));

  await press(new RegExp(`^${t('edit')}$`));
  await type(t('title'), 'عجة أمي');
  await press(SAVE);
  expect(screen.getByRole('heading', { name: 'عجة أمي' })).toBeOnTheScreen();
  await launch('/plan');
  await press(/^(?!إزالة|نقل).*عجة أمي/);
  expect(storage.records('plan')).toHaveLength(1);

  await press(new RegExp(`^${t('delete')}$`));
  await press(t('deleteRecipe'));
  expect(screen.getByText(t('planTitle'))).toBeOnTheScreen();
  expect(screen.queryByText('عجة أمي')).toBeNull();
  expect([...storage.records('plan'), ...storage.records('recipes'), ...storage.records('drafts')]).toEqual([]);
});

test('an edit reaches the shopping list', async () => {
  await press(SAVE);
  await press(new RegExp(TITLE));
  await press(t('addToShopping'));
  await press(new RegExp(`^${t('edit')}$`));
  await type(t('ingredientNumber', { number: 1 }), 'دقيق حمص');
  await press(SAVE);
  await launch('/shopping');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  expect(screen.getByText('دقيق حمص')).toBeOnTheScreen();
});

test('with the camera denied, the Editor says so and saves without an image', async () => {
  pickers.cameraAnswer = 'denied';
  await press(t('camera'));
  expect(screen.getByText(t('photoDenied'))).toBeOnTheScreen();
  await press(SAVE);
  expect(storage.records('recipes')).toMatchObject([{ title: TITLE, photo: null }]);
  expect({ opened: pickers.cameraOpened, photos: photosShown() }).toEqual({ opened: 0, photos: [] });
});

test('the app is killed while the Editor has the camera open: the draft comes back, on Android with the photo', async () => {
  pickers.cameraHangs = true;
  // Lets the draft's own delay run out, so that only opening the camera can have saved the last words.
  await pass(1000);
  await type(t('notes'), 'آخر ما كُتب');
  await press(t('camera'));
  expect(pickers.cameraOpened).toBe(1);

  await launch('/me/recipes');
  await press(t('draftNamed', { title: TITLE }));
  expect(screen.getByDisplayValue('يُخفق البيض ويُقلى.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('آخر ما كُتب')).toBeOnTheScreen();
  await pass(1000);
  expect(photosShown()).toEqual(Platform.OS === 'android' ? [REENCODED_PHOTO] : []);
});

test('a chosen photo is in the stored draft at once', async () => {
  await pass(1000);
  fireEvent.press(screen.getByRole('button', { name: t('gallery') }));
  await pass(100);
  expect(storage.records('drafts')).toMatchObject([{ photo: expect.any(String) }]);
});

test('a photo taken as the app was killed does not go to another recipe', async () => {
  pickers.cameraHangs = true;
  await press(t('camera'));
  await launch('/me/recipes');
  await press(t('newRecipe'));
  await pass(1000);
  expect(photosShown()).toEqual([]);
});

test('on a full disk the Editor stays open with its text, and saves once there is room', async () => {
  disk.full = true;
  await press(SAVE);
  expect(screen.getByText(t('saveFailed'))).toBeOnTheScreen();
  expect(screen.getByDisplayValue(TITLE)).toBeOnTheScreen();

  disk.full = false;
  await press(SAVE);
  expect(screen.queryByText(t('saveFailed'))).toBeNull();
  expect(storage.records('recipes')).toMatchObject([{ title: TITLE }]);
});

test('restore a backup under another document directory: photos show, as re-encoded', async () => {
  await press(t('gallery'));
  await press(SAVE);
  await visit('/me/settings');
  await press(t('saveBackup'));
  const backup = String(files.byUri.get(system.sharedFiles[0]!));

  newPhone();
  files.reset('file:///second-phone/Documents/');
  onboard();
  await launch('/me/settings');
  pickers.document = backup.slice(0, -20);
  await press(t('restoreBackup'));
  expect(screen.getByText(t('restore.not-a-backup'))).toBeOnTheScreen();
  pickers.document = backup;
  await press(t('restoreBackup'));

  await launch('/me/recipes');
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(photosShown()).toEqual([REENCODED_PHOTO]);
});

test('a new phone restores from its first screen, unless an allergy was ticked there', async () => {
  await press(SAVE);
  onboard({ allergens: ['sesame'] });
  await launch('/me/settings');
  await press(t('saveBackup'));
  const backup = String(files.byUri.get(system.sharedFiles[0]!));

  newPhone();
  await launch();
  await press(t('allergen.eggs'), 'checkbox');
  expect(screen.queryByText(t('welcomeRestore'))).toBeNull();
  await press(t('allergen.eggs'), 'checkbox');
  pickers.document = backup;
  await press(t('welcomeRestore'));
  expect(pathname()).toBe('/');
  expect(storage.records('settings')).toMatchObject([{ allergens: ['sesame'], onboarded: true }]);
  expect(storage.records('recipes')).toMatchObject([{ title: TITLE }]);
});

test('a step added while cooking leaves the marks alone, says so, and offers the new steps', async () => {
  await press(SAVE);
  await press(new RegExp(TITLE));
  await press(t('startCooking'));
  await press(/بيض/, 'checkbox');
  await press(t('leaveCooking'));
  await press(new RegExp(`^${t('edit')}$`));
  await press(t('addStep'));
  await type(t('step', { step: 2 }), 'تُقدَّم ساخنة.');
  await press(SAVE);
  await press(new RegExp(t('resume')));
  expect(screen.getByRole('checkbox', { name: /بيض/ })).toBeChecked();

  await press(t('takeEdited'));
  expect(screen.getByLabelText(t('progress', { done: 0, total: 2 }))).toBeOnTheScreen();
  expect(screen.queryByText(t('editedSince'))).toBeNull();
  await press(t('undo'));
  expect(screen.getByRole('checkbox', { name: /بيض/ })).toBeChecked();
});
