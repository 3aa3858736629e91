import { File, Paths } from 'expo-file-system';
import { files, localFileAt } from './files.ts';

async function keepFromCache(name: string) {
  const recording = new File(Paths.cache, name);
  await recording.write('sound');
  await files.keep(localFileAt(recording.uri), name);
}

test('a kept file is found again by its name', async () => {
  await keepFromCache('first.m4a');

  expect(await new File(files.keptUri('first.m4a')).text()).toBe('sound');
});

test('a discarded file is gone', async () => {
  await keepFromCache('second.m4a');

  files.discard('second.m4a');

  expect(new File(files.keptUri('second.m4a')).exists).toBe(false);
});
