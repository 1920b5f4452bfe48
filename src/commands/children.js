import { v4 as createId } from 'uuid';
import {
  deleteChildRow,
  insertChildRow,
  selectChildren,
  updateChildRow,
} from '../db/children';
import { AppError } from '../domain/errors';
import { MAX_CHILDREN } from '../domain/limits';
import { normalizeText } from '../domain/text';
import { assertValid, validateChild } from '../domain/validation';

const toChildFields = draft => {
  assertValid(validateChild(draft));
  return {
    name: normalizeText(draft.name),
    avatarColor: draft.avatarColor,
    avatarAnimal: draft.avatarAnimal,
  };
};

/** Returns the new child's id. Runs inside the caller's transaction. */
export const insertChild = ({ database, clock }, draft) => {
  const children = selectChildren(database);
  if (children.length >= MAX_CHILDREN) {
    throw new AppError(
      'tooManyChildren',
      `${MAX_CHILDREN} children already exist`,
    );
  }
  const id = createId();
  insertChildRow(database, {
    ...toChildFields(draft),
    id,
    sortOrder: (children.at(-1)?.sortOrder ?? -1) + 1,
    createdAt: clock.getNow().toISOString(),
  });
  return id;
};

export const createChild = (services, draft) =>
  services.database.runTransaction(() => insertChild(services, draft));

export const updateChild = ({ database }, childId, draft) =>
  database.runTransaction(() =>
    updateChildRow(database, childId, toChildFields(draft)),
  );

export const deleteChild = ({ database }, childId) =>
  database.runTransaction(() => deleteChildRow(database, childId));
