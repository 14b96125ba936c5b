import { MAX_FILE_BYTE_COUNT } from '../../src/domain/limits';
import { pickTextFile } from '../../src/services/pickTextFile';
import { createFakeServices } from '../fakes/services';

function createServices(content) {
  return createFakeServices({ pickedFile: { name: 'dates.csv', ...content } });
}

test('resolves to the name and the text of the file', async () => {
  const services = createServices({ text: 'Zoë, هێمن, 🎂' });

  expect(await pickTextFile(services)).toEqual({ name: 'dates.csv', text: 'Zoë, هێمن, 🎂' });
});

test('resolves to null if the user cancels', async () => {
  expect(await pickTextFile(createFakeServices())).toBeNull();
});

test('drops a byte order mark', async () => {
  const services = createServices({ bytes: [0xef, 0xbb, 0xbf, 0x41] });

  expect(await pickTextFile(services)).toMatchObject({ text: 'A' });
});

test.each([
  ['Windows-1252', [0x5a, 0x6f, 0xeb, 0x2c]],
  ['UTF-16', [0xff, 0xfe, 0x41, 0x00]],
  ['a truncated character', [0x41, 0xd9]],
])('rejects %s as not UTF-8', async (_, bytes) => {
  await expect(pickTextFile(createServices({ bytes }))).rejects.toMatchObject({
    textKey: 'pickedFile.notUtf8',
  });
});

test('rejects a file over 20 MB without reading it', async () => {
  const services = createServices({ bytes: new Uint8Array(MAX_FILE_BYTE_COUNT + 1) });

  await expect(pickTextFile(services)).rejects.toMatchObject({
    textKey: 'pickedFile.tooLarge',
    textValues: { limit: 20 },
  });
  expect(services.files.readCount).toBe(0);
});

test.each([
  ['an accepted', { text: 'A' }],
  ['a rejected', { bytes: [0xff] }],
])('releases %s file', async (_, content) => {
  const services = createServices(content);

  await Promise.allSettled([pickTextFile(services)]);

  expect(services.files.releaseCount).toBe(1);
});
