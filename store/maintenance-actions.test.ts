import { updateProfile } from '@/domain/profile/profile-rules';
import { saveDraft } from '@/lib/storage/form-drafts';
import {
  createBackupFiles,
  createDevice,
  ignoreProgress,
  importFiles,
  launchStore,
  readImages,
} from '@/test/helpers/backup';
import { createDocument, createProfile } from '@/test/helpers/factories';
import { FAULT_METHODS, runWithEachWriteFault } from '@/test/helpers/write-faults';

async function launchAndRunIdleTasks(services) {
  const store = await launchStore(services);
  await store.getState().runIdleTasks();
  return store.getState();
}

async function listSnapshots(services) {
  return (await (await launchStore(services)).getState().loadRecoverySources()).snapshots;
}

describe('snapshots', () => {
  test('one is written each day, and the latest two are kept', async () => {
    const services = await createDevice({ document: createDocument() });

    for (const [day, hour] of [
      [23, 9],
      [24, 9],
      [25, 9],
      [25, 17],
    ]) {
      services.clock.setNow(new Date(2027, 2, day, hour));
      await launchAndRunIdleTasks(services);
    }

    const times = (await listSnapshots(services)).map(({ createdAt }) => new Date(createdAt));
    expect(times).toEqual([new Date(2027, 2, 25, 9), new Date(2027, 2, 24, 9)]);
  });

  test.each(FAULT_METHODS)('the latest one restores whole after each %s', (faultMethod) =>
    runWithEachWriteFault(faultMethod, async () => {
      const services = await createDevice({ document: createDocument() });
      const { runIdleTasks } = await launchAndRunIdleTasks(services);
      services.clock.setNow(new Date(2027, 2, 24));
      return {
        faults: services.files.faults,
        runOperation: runIdleTasks,
        async checkResult() {
          services.keyValueStore.values.clear();
          const store = await launchStore(services);
          await store
            .getState()
            .restoreSnapshot((await listSnapshots(services))[0], ignoreProgress);
          expect(store.getState().document).toEqual(createDocument());
        },
      };
    }),
  );
});

describe('image cleanup', () => {
  const images = { 'logo.png': 'logo' };
  const documentWithLogo = createDocument({ profile: createProfile({ logoUri: 'logo.png' }) });

  async function listImagesAfterTwoLaunches(services) {
    await launchAndRunIdleTasks(services);
    await launchAndRunIdleTasks(services);
    return Object.keys(readImages(services));
  }

  test('removes only the unreferenced image', async () => {
    const services = await createDevice({
      document: documentWithLogo,
      images: { ...images, 'unused.jpg': 'x' },
    });

    expect(await listImagesAfterTwoLaunches(services)).toEqual(['logo.png']);
  });

  test('keeps an unreferenced image for the rest of the launch, as an open form may hold it', async () => {
    const services = await createDevice({ document: createDocument(), images });

    await (await launchAndRunIdleTasks(services)).runIdleTasks();

    expect(readImages(services)).toEqual(images);
  });

  test('keeps an image of the previous save', async () => {
    const services = await createDevice({ document: documentWithLogo, images });
    await (await launchStore(services)).getState().commit(updateProfile, { logoUri: null });

    expect(await listImagesAfterTwoLaunches(services)).toEqual(['logo.png']);
  });

  test('keeps an image of a snapshot', async () => {
    const services = await createDevice({ document: documentWithLogo, images });
    const { commit } = await launchAndRunIdleTasks(services);
    await commit(updateProfile, { logoUri: null });
    await commit(updateProfile, { name: 'Renamed' });

    expect(await listImagesAfterTwoLaunches(services)).toEqual(['logo.png']);
  });

  test('keeps an image of the undo copy', async () => {
    const services = await createDevice({ document: documentWithLogo, images });
    const store = await launchStore(services);
    await importFiles(services, store, await createBackupFiles(createDocument()));
    await store.getState().commit(updateProfile, { name: 'Renamed' });

    expect(await listImagesAfterTwoLaunches(services)).toEqual(['logo.png']);
  });

  test('keeps an image of a draft', async () => {
    const services = await createDevice({ document: createDocument(), images });
    await saveDraft(services.keyValueStore, {
      kind: 'job',
      routeName: 'JobForm',
      routeParams: {},
      values: { imageUri: 'logo.png' },
    });

    expect(await listImagesAfterTwoLaunches(services)).toEqual(['logo.png']);
  });

  test('removes nothing while the previous save is unreadable', async () => {
    const services = await createDevice({ document: createDocument(), images });
    services.keyValueStore.values.set('previous-manifest', '{');

    expect(await listImagesAfterTwoLaunches(services)).toEqual(['logo.png']);
  });
});

test('shared files are removed once per launch', async () => {
  const services = await createDevice({ document: createDocument() });
  await services.files.cache.writeText('earlier.pdf', '');
  const { clearSharedFiles } = (await launchStore(services)).getState();

  await clearSharedFiles();
  await services.files.cache.writeText('later.pdf', '');
  await clearSharedFiles();

  expect([...services.files.cache.contents.keys()]).toEqual(['later.pdf']);
});
