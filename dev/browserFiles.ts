import type { AppDriver } from './appDriver';

// SQLite's files in a browser have random names. Each starts with a page that holds its real one.
const NAME_PAGE = 4096;
const DATABASE_PAGE = 4096;

/** Taps a control that opens the file picker, and picks these bytes, or the file at this path. */
export async function pickFile(
  app: AppDriver,
  label: string,
  file: Uint8Array | string,
): Promise<void> {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(label)]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : {
          name: 'chairnote-2027-01-09.zip',
          mimeType: 'application/zip',
          buffer: Buffer.from(file),
        },
  );
}

/** The random names of the database files that are not empty, and whose real names match. */
function findFiles({ page }: AppDriver, pattern: RegExp): Promise<string[]> {
  return page.evaluate(
    async ([realName, namePage]) => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      const found = [];
      for await (const name of folder.keys()) {
        const file = await (await folder.getFileHandle(name)).getFile();
        const head = await file.slice(0, namePage).text().catch(String);
        if (file.size > namePage && realName.test(head)) found.push(name);
      }
      return found;
    },
    [pattern, NAME_PAGE] as const,
  );
}

export async function waitForSpareCopy(app: AppDriver): Promise<void> {
  const has = async (name: RegExp): Promise<boolean> => (await findFiles(app, name)).length > 0;
  while (!(await has(/spare/)) || (await has(/journal/))) await app.page.waitForTimeout(200);
}

/** Closes the app, damages its database files, and opens it again. */
export async function damageFiles(
  app: AppDriver,
  pattern: RegExp,
  lostPart: 'header' | 'lastPage' | 'everything',
): Promise<void> {
  await app.open('/metadata.json');
  await app.page.evaluate(
    async ([names, part, start, pageSize]) => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      for (const name of names) {
        const handle = await folder.getFileHandle(name);
        const { size } = await handle.getFile();
        let file = null;
        // The closed app's worker lets go of its files a moment later.
        while (!file)
          file = await handle.createWritable({ keepExistingData: true }).catch(() => null);
        if (part === 'header')
          await file.write({ type: 'write', position: start, data: 'x'.repeat(100) });
        else await file.truncate(part === 'lastPage' ? size - pageSize : start);
        await file.close();
      }
    },
    [await findFiles(app, pattern), lostPart, NAME_PAGE, DATABASE_PAGE] as const,
  );
  await app.open();
}
