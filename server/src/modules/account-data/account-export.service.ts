import type { Context } from '../../context.js';
import type { AccountData } from './account-data.schemas.js';
import { selectSectionItems } from './account-export.repository.js';
import { EXPORT_SECTIONS } from './export-sections.js';

export function exportAccountData(
  { database, clock }: Context,
  userId: string,
): Promise<AccountData> {
  return database.transaction(
    async (snapshot) => {
      const sections: AccountData['sections'] = [];
      for (const section of EXPORT_SECTIONS) {
        sections.push({
          key: section.key,
          ...(await selectSectionItems(snapshot, section, userId)),
        });
      }
      return { exportedAt: clock.now(), sections };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
