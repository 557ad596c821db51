import { addSignName, hasSignName } from '@/src/domain/entryDrafts';
import type { DreamSign } from '@/src/domain/records';
import { getSignKey, normalizeSignName } from '@/src/domain/signNames';
import type { Tables } from '@/src/storage/database';

/** Returns one sign per distinct, non-empty name in `names`, and stores those that are new. */
export async function findOrCreateSigns(
  tables: Tables,
  names: readonly string[],
  createId: () => string,
): Promise<DreamSign[]> {
  const storedSignByKey = new Map(
    tables.signs.getRows().map((sign) => [getSignKey(sign.name), sign]),
  );
  const signByKey = new Map<string, DreamSign>();
  for (const name of names) {
    const key = getSignKey(name);
    if (key === '' || signByKey.has(key)) continue;
    signByKey.set(
      key,
      storedSignByKey.get(key) ?? { id: createId(), name: normalizeSignName(name) },
    );
  }
  const signs = [...signByKey.values()];
  await tables.signs.addMissingRows(signs);
  return signs;
}

/** Drafts hold signs by name, so saving one would otherwise recreate `oldName`. An empty `newName` removes it. */
function replaceSignInDrafts({ drafts }: Tables, oldName: string, newName: string): Promise<void> {
  const changedRows = drafts
    .getRows()
    .filter(({ draft }) => hasSignName(draft.signNames, oldName))
    .map((row) => {
      const otherNames = row.draft.signNames.filter(
        (name) => getSignKey(name) !== getSignKey(oldName),
      );
      return { ...row, draft: { ...row.draft, signNames: addSignName(otherNames, newName) } };
    });
  return drafts.saveRows(changedRows);
}

export async function removeSign(tables: Tables, signId: string): Promise<void> {
  const sign = tables.signs.getRow(signId);
  await removeSignAndTags(tables, signId);
  if (sign) await replaceSignInDrafts(tables, sign.name, '');
}

/** Removing the sign's row is the commit point. */
async function removeSignAndTags(tables: Tables, signId: string): Promise<void> {
  await tables.signs.removeByIds([signId]);
  await tables.entryTags.removeWhere((tag) => tag.signId === signId);
}

function copyTags({ entryTags }: Tables, sourceId: string, targetId: string): Promise<void> {
  const sourceTags = entryTags.getRows().filter(({ signId }) => signId === sourceId);
  return entryTags.addMissingRows(sourceTags.map(({ entryId }) => ({ entryId, signId: targetId })));
}

async function mergeSign(tables: Tables, sourceId: string, targetId: string): Promise<void> {
  await copyTags(tables, sourceId, targetId);
  await removeSignAndTags(tables, sourceId);
}

export async function renameOrMergeSign(
  tables: Tables,
  signId: string,
  name: string,
): Promise<void> {
  const { entryTags, signs } = tables;
  const oldName = signs.getRow(signId)?.name;
  if (oldName === undefined) return;
  const key = getSignKey(name);
  const target = signs
    .getRows()
    .find((sign) => sign.id !== signId && getSignKey(sign.name) === key);

  if (!target) {
    await signs.saveRows([{ id: signId, name: normalizeSignName(name) }]);
  } else if (entryTags.hasQuarantinedData()) {
    // Quarantined tags may refer to the sign, so it stays and only the readable tags move.
    await copyTags(tables, signId, target.id);
    await entryTags.removeWhere((tag) => tag.signId === signId);
  } else {
    // Storing the name is the commit point: `mergeDuplicateSigns` completes an interrupted merge.
    await signs.saveRows([{ id: signId, name: target.name }]);
    await mergeSign(tables, signId, target.id);
  }
  await replaceSignInDrafts(tables, oldName, target?.name ?? name);
}

/** Duplicates remain after an interrupted merge, or a save while the signs were unreadable. */
export async function mergeDuplicateSigns(tables: Tables): Promise<void> {
  // A merge could not move the quarantined tags.
  if (tables.entryTags.hasQuarantinedData()) return;

  const signIdByKey = new Map<string, string>();
  for (const sign of tables.signs.getRows()) {
    const key = getSignKey(sign.name);
    const targetId = signIdByKey.get(key);
    if (targetId) await mergeSign(tables, sign.id, targetId);
    else signIdByKey.set(key, sign.id);
  }
}
