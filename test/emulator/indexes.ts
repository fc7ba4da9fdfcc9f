// The emulator runs any query without an index, but it reports which ones it
// would have needed. This holds that report against firestore.indexes.json.
import {appendFileSync, mkdirSync, readFileSync} from 'node:fs';
import {addressOf} from '../../dev/stack/settings';
import {fieldOverrides, indexes} from '../../firestore.indexes.json';
import {testStack} from './settings';

const PROJECTS_FILE = `${testStack.folder}/projects.txt`;

// Firestore serves equalities by merging single-field indexes. The report
// doesn't tell an equality from an ascending order, so any field not named
// here counts as ordered and needs a composite index.
const COMPARED_FOR_EQUALITY =
  /^(\w+Ids?|status|category|country|diamond|hasPromotion|endedBy|(whole|starts)\..+)$/;

export function noteProject(projectId) {
  mkdirSync(testStack.folder, {recursive: true});
  appendFileSync(PROJECTS_FILE, `${projectId}\n`);
}

const wayOf = field => field.order ?? field.arrayConfig;
const isEquality = field =>
  field.arrayConfig ||
  (field.order === 'ASCENDING' && COMPARED_FOR_EQUALITY.test(field.fieldPath));

function shapeOf({collectionGroup, queryScope, fields}) {
  const named = chosen =>
    chosen.map(field => `${field.fieldPath} ${wayOf(field)}`);
  const parts = [
    ...named(fields.filter(isEquality)).sort(),
    ...named(fields.filter(field => !isEquality(field))),
  ];
  return `${collectionGroup} (${queryScope}): ${parts.join(', ')}`;
}

function hasSingleIndex({collectionGroup, queryScope}, field) {
  const override = fieldOverrides
    .filter(each => each.collectionGroup === collectionGroup)
    .filter(
      ({fieldPath}) =>
        fieldPath === '*' || `${field.fieldPath}.`.startsWith(`${fieldPath}.`),
    )
    .sort((a, b) => b.fieldPath.length - a.fieldPath.length)[0];
  return override
    ? override.indexes.some(
        index =>
          index.queryScope === queryScope && wayOf(index) === wayOf(field),
      )
    : queryScope === 'COLLECTION';
}

const isCovered = needed =>
  needed.fields.length === 1 || needed.fields.every(isEquality)
    ? needed.fields.every(field => hasSingleIndex(needed, field))
    : indexes.some(index => shapeOf(index) === shapeOf(needed));

async function indexesNeededBy(projectId) {
  const reply = await fetch(
    `http://${addressOf(testStack, 'firestore')}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const {reports = []} = await reply.json();
  return reports.map(({index}) => ({
    collectionGroup: index.name.split('/')[5],
    queryScope: index.queryScope,
    fields: index.fields.filter(field => field.fieldPath !== '__name__'),
  }));
}

/** Returns the exit code. */
export async function checkIndexes() {
  noteProject(testStack.projectId);
  const projects = new Set(
    readFileSync(PROJECTS_FILE, 'utf8').trim().split('\n'),
  );
  const needed = (await Promise.all([...projects].map(indexesNeededBy))).flat();
  const missing = [
    ...new Set(needed.filter(index => !isCovered(index)).map(shapeOf)),
  ];
  console.log(
    [
      `firestore.indexes.json lacks ${missing.length} of the ${new Set(needed.map(shapeOf)).size} indexes that the tests' queries use.`,
      ...missing,
    ].join('\n  '),
  );
  return missing.length > 0 || needed.length === 0 ? 1 : 0;
}
