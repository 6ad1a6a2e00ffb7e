import { createContactFormSchema, toContactFormValues } from './contactForm';

const VALUES = { name: 'Sam Reyes', phone: '(202) 555-0143', role: 'designated', callOnSos: true };
const DRAFT = { name: 'Sam Reyes', phoneE164: '+12025550143', role: 'designated', callOnSos: true };
const INSURER = { phoneE164: '+12015550123', role: 'insurer' };

function buildDesignatedContacts(count) {
  return Array.from({ length: count }, (_, index) => ({
    phoneE164: `+1202555010${index}`,
    role: 'designated',
  }));
}

function parseForm(values, otherContacts = []) {
  const schema = createContactFormSchema({ region: 'US', otherContacts });
  return schema.safeParse({ ...VALUES, ...values });
}

function getIssues(values, otherContacts) {
  const { error } = parseForm(values, otherContacts);
  return error?.issues.map(({ path, message }) => [...path, message]) ?? [];
}

test('returns a draft with a trimmed name and an E.164 number', () => {
  expect(parseForm({ name: ' Sam Reyes ' }).data).toEqual(DRAFT);
});

test('an unedited form returns the stored contact', () => {
  const draft = { ...DRAFT, phoneE164: '+447400123456' };

  expect(parseForm(toContactFormValues(draft)).data).toEqual(draft);
});

test('accepts an emoji as a name', () => {
  expect(getIssues({ name: '❤️' })).toEqual([]);
});

test.each([
  ['name', '', 'contactNameRequired'],
  ['name', ' \u200B', 'contactNameRequired'],
  ['name', 'a'.repeat(61), 'contactNameTooLong'],
  ['phone', ' ', 'phoneRequired'],
  ['phone', '12345', 'phoneInvalid'],
  ['phone', '911', 'phoneInvalid'],
])('rejects %s %j with %s', (field, input, expectedKey) => {
  expect(getIssues({ [field]: input })).toEqual([[field, expectedKey]]);
});

test.each(['201.555.0123', '+1\uFE0D-201-555-0123', '\u202D+12015550123\u202C'])(
  'detects %j as a duplicate',
  (phone) => {
    expect(getIssues({ phone }, [INSURER])).toEqual([['phone', 'phoneDuplicate']]);
  },
);

test('accepts a fifth designated contact beside an insurer', () => {
  expect(getIssues({}, [...buildDesignatedContacts(4), INSURER])).toEqual([]);
});

test('rejects a sixth designated contact', () => {
  expect(getIssues({}, buildDesignatedContacts(5))).toEqual([['role', 'contactLimitReached']]);
});

test('accepts an insurer beside five designated contacts', () => {
  expect(getIssues({ role: 'insurer' }, buildDesignatedContacts(5))).toEqual([]);
});

test('reports a second insurer together with the other invalid fields', () => {
  expect(getIssues({ name: '', phone: '12345', role: 'insurer' }, [INSURER])).toEqual([
    ['name', 'contactNameRequired'],
    ['phone', 'phoneInvalid'],
    ['role', 'insurerExists'],
  ]);
});
