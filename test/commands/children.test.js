import {
  createChild,
  deleteChild,
  updateChild,
} from '../../src/commands/children';
import { createScheduleException } from '../../src/commands/scheduleExceptions';
import { selectChildren } from '../../src/db/children';
import { createSickDay } from '../../src/domain/scheduleExceptions';
import { getChildSelection } from '../../src/queries/children';
import { createFamily, repeatCount, seedHabit, TODAY } from '../support/family';
import { createChildDraft } from '../support/parentData';
import { countRowsByTable } from '../support/tableRows';

let services;
let childId;

beforeEach(async () => {
  ({ services, childId } = await createFamily({
    habits: [{ pastCounts: repeatCount(1, 7) }],
  }));
});

const listNames = () =>
  selectChildren(services.database).map(child => child.name);

describe('createChild', () => {
  test('lists children in the order of their creation', () => {
    createChild(services, createChildDraft('Zoe'));
    createChild(services, createChildDraft('Ben'));

    expect(listNames()).toEqual(['Ada', 'Zoe', 'Ben']);
  });

  test.each([
    ['  Ben ', 'Ben'],
    ['Mary\nJane', 'Mary Jane'],
    ['🌱'.repeat(20), '🌱'.repeat(20)],
    [`O'Neil "Jr" 100%?`, `O'Neil "Jr" 100%?`],
  ])('stores the name %j as %j', (name, expectedName) => {
    createChild(services, createChildDraft(name));

    expect(listNames()).toEqual(['Ada', expectedName]);
  });

  test('rejects a blank name', () => {
    expect(() => createChild(services, createChildDraft(' '))).toThrow(
      expect.objectContaining({ code: 'invalidInput' }),
    );
  });

  test('rejects the 21st child', () => {
    for (let childNumber = 2; childNumber <= 20; childNumber += 1) {
      createChild(services, createChildDraft(`Child ${childNumber}`));
    }

    expect(() => createChild(services, createChildDraft())).toThrow(
      expect.objectContaining({ code: 'tooManyChildren' }),
    );
  });
});

describe('updateChild', () => {
  test('changes only the given child', () => {
    createChild(services, createChildDraft('Ben'));

    updateChild(services, childId, createChildDraft(' Adele '));

    expect(listNames()).toEqual(['Adele', 'Ben']);
  });

  test('rejects a name of 21 characters', () => {
    const draft = createChildDraft('a'.repeat(21));

    expect(() => updateChild(services, childId, draft)).toThrow(
      expect.objectContaining({ code: 'invalidInput' }),
    );
  });
});

describe('deleteChild', () => {
  test("removes the child's rows from every table and keeps the sibling's", () => {
    const expectedRowCounts = countRowsByTable(services.database);
    const siblingId = createChild(services, createChildDraft());
    seedHabit(services, siblingId, { pastCounts: repeatCount(1, 14) });
    createScheduleException(services, createSickDay(siblingId, TODAY));

    deleteChild(services, siblingId);

    expect(countRowsByTable(services.database)).toEqual(expectedRowCounts);
  });

  test("selects the sibling's garden in place of the deleted child's", () => {
    createChild(services, createChildDraft('Ben'));

    deleteChild(services, childId);

    expect(getChildSelection(services.database).child.name).toBe('Ben');
  });
});
