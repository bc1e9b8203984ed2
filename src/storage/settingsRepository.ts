import type { Connection } from './connection';
import { updateRow, type Row } from './rows';
import type { Preferences, Settings } from './types';

const SETTINGS_ROW_ID = 1;

export function createSettingsRepository(connection: Connection) {
  return {
    async getSettings(): Promise<Settings> {
      const [row] = await connection.read((database) =>
        database.getAllAsync<Row<Settings>>('SELECT * FROM settings', []),
      );
      return {
        voiceOn: Boolean(row.voiceOn),
        voiceRate: row.voiceRate,
        hapticsOn: Boolean(row.hapticsOn),
        language: row.language,
        voiceNoticeShown: Boolean(row.voiceNoticeShown),
        endlessBestM: row.endlessBestM,
      };
    },

    async updateSettings(changes: Partial<Preferences>): Promise<void> {
      await connection.write((database) =>
        updateRow(database, 'settings', { id: SETTINGS_ROW_ID, ...changes }),
      );
    },
  };
}
