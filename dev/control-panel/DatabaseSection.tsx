import type { SqlDriver } from '@tarnway/frontend/services/sql-driver';
import { useState } from 'react';
import { ButtonControl, LogOutput, PanelSection, type SectionProps } from './controls';

async function listRowCounts({ executeSql }: SqlDriver): Promise<string[]> {
  const entries = [];
  for (const [tableName] of await executeSql("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name")) {
    const [row] = await executeSql(`SELECT count(*) FROM "${tableName}"`);
    entries.push(`${tableName}: ${row?.[0]}`);
  }
  return entries;
}

export function DatabaseSection({ loadRuntime }: SectionProps) {
  const [entries, setEntries] = useState<string[]>([]);

  async function countRows() {
    const { database } = await loadRuntime();
    setEntries(await database.runQuery(listRowCounts));
  }

  return (
    <PanelSection title="Database">
      <ButtonControl label="Count rows" onClick={countRows} />
      <LogOutput label="Row counts" entries={entries} />
    </PanelSection>
  );
}
