import { File, Paths } from 'expo-file-system';

import { beginSession } from '@/lib/session/session';
import { Backend } from '@/test/app/backend';
import { aPickedFile } from '@/test/app/phone-files';
import { connectTo } from '@/test/app/render-app';
import { aSession } from '@/test/builders/account';
import { idOf } from '@/test/builders/training';

import { uploadFiles } from '../upload';

let backend: Backend;
const formsOnDisk = () => Paths.cache.list().filter(({ name }) => name.endsWith('.form'));

beforeEach(async () => {
  backend = connectTo(new Backend({ importRides: { id: idOf(1) } }));
  await beginSession(aSession());
});

test('several files go from disk as one form, which is then deleted', async () => {
  const archive = 'x'.repeat(4 * 2 ** 20) + 'the last chunk';
  const files = [aPickedFile('Col "é".gpx', '<gpx/>'), aPickedFile('export.zip', archive)];
  const onProgress = jest.fn();
  expect(await uploadFiles('importRides', undefined, files, onProgress)).toEqual({ id: idOf(1) });

  const form = Buffer.from(backend.calls('importRides')[0].body as Uint8Array).toString();
  const [boundary] = form.split('\r\n', 1);
  const head = (name: string) =>
    `\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\nContent-Type: application/octet-stream\r\n\r\n`;
  expect(form.replace(archive, 'archive').split(boundary)).toEqual([
    '',
    `${head('Col%20%22%C3%A9%22.gpx')}<gpx/>\r\n`,
    `${head('export.zip')}archive\r\n`,
    '--\r\n',
  ]);
  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(formsOnDisk()).toEqual([]);
});

test("a refused upload gives the server's reason", async () => {
  backend.fail('importRides', 'too_large', 'An archive can be at most 2 GB.');
  await expect(uploadFiles('importRides', undefined, [aPickedFile()])).rejects.toThrow('at most 2 GB');
});

test("a file that the phone has cleared away is named as the cause, and isn't taken for a lost connection", async () => {
  const file = aPickedFile();
  new File(file.uri).delete();
  await expect(uploadFiles('importRides', undefined, [file])).rejects.toMatchObject({
    code: 'unreadable_file',
  });
  expect(formsOnDisk()).toEqual([]);
});
