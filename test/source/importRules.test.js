import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ESLint } from 'eslint';

import { ROOT_DIRECTORY } from '../../dev/launcher/environment.js';

const eslint = new ESLint({ cwd: ROOT_DIRECTORY });
const TODAY_FILE = 'mobile-app/features/today/index.js';

for (const [filePath, code, expectedRule] of [
  [TODAY_FILE, "import '../settings/index.js';", 'import/no-restricted-paths'],
  [TODAY_FILE, "import '../sync/syncSlice.js';", 'import/no-restricted-paths'],
  [TODAY_FILE, "import 'firebase/firestore';", 'no-restricted-imports'],
  [TODAY_FILE, "export { missingName } from '@twomugs/domain';", 'import/named'],
  ['mobile-app/index.js', "import '../dev/addresses.js';", 'import/no-restricted-paths'],
  ['backend/build.js', "import '../mobile-app/index.js';", 'import/no-restricted-paths'],
  ['domain/index.js', "import 'react';", 'no-restricted-imports'],
  ['domain/index.js', 'Date.now();', 'no-restricted-syntax'],
]) {
  test(`ESLint rejects ${code} in ${filePath}`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    assert.deepEqual(
      messages.map(({ ruleId }) => ruleId),
      [expectedRule],
    );
  });
}
