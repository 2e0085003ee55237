import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchApp, pressButton } from './support/app';
import { takeConsoleMessages } from './support/consoleOutput';
import { printModule, sharingModule } from './support/nativeModules';
import { seedGuestWithSale } from './support/records';

const PDF_CONTENT = '%PDF-1.7';

function getLastShare() {
  const [uri, options] = sharingModule.shareAsync.mock.lastCall;
  return { file: new File(uri), options };
}

beforeEach(async () => {
  printModule.printToFileAsync.mockImplementation(async () => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(PDF_CONTENT);
    return { uri: file.uri, numberOfPages: 1 };
  });
  await seedGuestWithSale({ note: 'Crème, large' });
  await launchApp('/export');
});

test.each([
  ['CSV', 'csv', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }],
  ['PDF', 'pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
])('Export %s shares a file with its name and type', async (format, extension, expectedOptions) => {
  await pressButton(`Export ${format}`);

  const { file, options } = getLastShare();
  expect(file.name).toBe(`Candles_2026-01-01_to_2026-12-31.${extension}`);
  expect(options).toEqual(expectedOptions);
});

test('the shared CSV holds the entries in UTF-8 with a byte-order mark', async () => {
  await pressButton('Export CSV');

  expect(Buffer.from(await getLastShare().file.bytes()).toString('utf8')).toBe(
    '\ufeffdate,type,category,amount,product,quantity,note,business\r\n' +
      '2026-06-15,earning,Sales,81.00,,,"Crème, large",Candles\r\n',
  );
});

test('the report is printed with page margins and at a fixed text size', async () => {
  await pressButton('Export PDF');

  expect(printModule.printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringMatching(/Candles.*\$81\.00.*Tax estimate for 2026/s),
    margins: { top: 43, right: 43, bottom: 43, left: 43 },
    textZoom: 100,
  });
});

test('the shared PDF is the printed file', async () => {
  await pressButton('Export PDF');

  expect(await getLastShare().file.text()).toBe(PDF_CONTENT);
});

test.each(['CSV', 'PDF'])('the same %s can be exported twice', async (format) => {
  await pressButton(`Export ${format}`);
  await pressButton(`Export ${format}`);

  expect(sharingModule.shareAsync).toHaveBeenCalledTimes(2);
});

test('an export removes the previous file from the cache', async () => {
  await pressButton('Export CSV');
  const previousFile = getLastShare().file;
  await pressButton('Export PDF');

  expect(previousFile.exists).toBe(false);
});

test.each([
  ['share', sharingModule.shareAsync],
  ['print', printModule.printToFileAsync],
])('a failed %s shows a message', async (_step, nativeFunction) => {
  nativeFunction.mockRejectedValueOnce(new Error('No space left'));
  await pressButton('Export PDF');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t share the file/);
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('No space left')]);
});
