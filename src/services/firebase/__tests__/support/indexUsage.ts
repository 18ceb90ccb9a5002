/**
 * The emulator reports a query of equality filters like one that sorts ascending by its last field,
 * but Firestore serves the former from single-field indexes. Only the field tells them apart: no
 * query sorts by an id, a flag or an enumeration. Any other field counts as sorted.
 */
const EQUALITY_FIELD_PATTERN = /^(\w+Id|(is|has)[A-Z]\w+|reason|status|targetType)$/;

function isEqualityOnly({ fields }) {
  return fields.every(
    ({ fieldPath, order }) =>
      order !== "DESCENDING" && (!order || EQUALITY_FIELD_PATTERN.test(fieldPath)),
  );
}

/** An index ends with the document name, which is implied where it follows the last field's order. */
function removeImpliedNameField(fields) {
  const [lastField, nameField] = fields.slice(-2);
  return nameField.order === (lastField.order ?? "ASCENDING") ? fields.slice(0, -1) : fields;
}

/** The composite indexes that the queries of the calling test file have needed so far. */
export async function fetchRequiredIndexes() {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  const project = `projects/${process.env.GCLOUD_PROJECT}`;
  const response = await fetch(
    `http://${host}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`indexUsage of ${project} responded with status ${response.status}`);
  }
  const { reports = [] } = await response.json();
  return reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: /collectionGroups\/(\w+)/.exec(name)[1],
      queryScope,
      fields: removeImpliedNameField(fields),
    }))
    .filter((index) => !isEqualityOnly(index));
}

export function formatIndex({ collectionGroup, queryScope, fields }) {
  const fieldTexts = fields.map(
    (field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`,
  );
  return `${queryScope} ${collectionGroup}: ${fieldTexts.join(", ")}`;
}

export async function findMissingIndexes(declaredIndexes) {
  const declaredTexts = declaredIndexes.map(formatIndex);
  const requiredTexts = (await fetchRequiredIndexes()).map(formatIndex);
  return requiredTexts.filter((text) => !declaredTexts.includes(text));
}
