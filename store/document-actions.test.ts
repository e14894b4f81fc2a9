import { saveCustomer } from '@/domain/customers/customer-rules';
import { updateProfile } from '@/domain/profile/profile-rules';
import { saveImage } from '@/lib/images/save-image';
import { createDevice, launchStore, readImages } from '@/test/helpers/backup';
import { createCustomer, createDocument, createProfile } from '@/test/helpers/factories';
import { FAULT_METHODS, runWithEachWriteFault } from '@/test/helpers/write-faults';

test('concurrent commits each apply to the result of the one before', async () => {
  const store = await launchStore(await createDevice({ document: createDocument() }));

  await Promise.all(
    ['a', 'b'].map((id) => store.getState().commit(saveCustomer, createCustomer({ id }))),
  );

  expect(store.getState().document.customers.map(({ id }) => id)).toEqual(['a', 'b']);
});

test('a failed save publishes nothing and does not block the next commit', async () => {
  const services = await createDevice({ document: createDocument() });
  const { commit } = (await launchStore(services)).getState();
  services.keyValueStore.faults.failAtWrite(1);

  await expect(commit(saveCustomer, createCustomer({ id: 'a' }))).rejects.toMatchObject({
    code: 'saveFailed',
  });

  expect((await commit(saveCustomer, createCustomer({ id: 'b' }))).customers).toMatchObject([
    { id: 'b' },
  ]);
});

test('createDocument does not replace a loaded document', async () => {
  const store = await launchStore(await createDevice({ document: createDocument() }));

  await store
    .getState()
    .createDocument(createDocument({ profile: createProfile({ name: 'Other' }) }));

  expect(store.getState().document.profile.name).toBe('Haul Co');
});

describe.each(['files', 'keyValueStore'])('with faults in %s', (serviceName) => {
  test.each(FAULT_METHODS)('the saved logo is a whole file after each %s', (faultMethod) =>
    runWithEachWriteFault(faultMethod, async () => {
      const document = createDocument({ profile: createProfile({ logoUri: 'old.png' }) });
      const services = await createDevice({
        document,
        images: { 'old.png': 'old logo' },
        platform: 'ios',
      });
      const { commit } = (await launchStore(services)).getState();
      return {
        faults: services[serviceName].faults,
        async runOperation() {
          const logoUri = await saveImage(services, { base64: btoa('new logo'), extension: 'png' });
          await commit(updateProfile, { logoUri });
        },
        async checkResult(isAcknowledged) {
          const { logoUri } = (await launchStore(services)).getState().document.profile;
          expect(readImages(services)[logoUri]).toBe(isAcknowledged ? 'new logo' : 'old logo');
        },
      };
    }),
  );
});
