import {
  formatImportOutcome,
  formatImportSummary,
  getSkipMessage,
} from '@/utils/importLabels';

function createResult(
  outcome,
  {importedCount = 0, failedCount = 0, remainingCount = 0},
) {
  return {
    outcome,
    importedCount,
    failures: Array(failedCount).fill({}),
    remainingFiles: Array(remainingCount).fill({}),
  };
}

describe('import labels', () => {
  it.each([
    ['completed', {importedCount: 1}, '1 item imported'],
    [
      'completed',
      {importedCount: 2, failedCount: 1},
      '2 items imported, 1 failed',
    ],
    ['stopped', {importedCount: 2}, 'Import stopped after 2 items'],
  ])('summarizes outcome=%s with %j as "%s"', (outcome, counts, expected) => {
    const result = createResult(outcome, counts);

    expect(formatImportSummary(result, 'en-US')).toBe(expected);
  });

  it.each([
    ['completed', {importedCount: 1}, 'Imported files were removed from Shop'],
    ['completed', {failedCount: 1}, '1 file stayed in Shop.'],
    ['stopped', {failedCount: 1, remainingCount: 2}, '3 files stayed in Shop.'],
    [
      'accessChanged',
      {importedCount: 1},
      'Photo access changed during the import.',
    ],
    [
      'libraryUnavailable',
      {remainingCount: 1},
      'The photo library stopped answering. 1 file stayed in Shop.',
    ],
  ])('explains outcome=%s with %j as "%s"', (outcome, counts, expected) => {
    const result = createResult(outcome, counts);

    expect(formatImportOutcome(result, 'Shop', 'en-US')).toBe(expected);
  });

  it.each([
    ['DSC_1.NEF', 'Unsupported format. Left in the folder.'],
    ['prices.txt', 'Not a photo or video. Left in the folder.'],
  ])('explains skipping %s as "%s"', (filename, expected) => {
    expect(getSkipMessage(filename)).toBe(expected);
  });
});
