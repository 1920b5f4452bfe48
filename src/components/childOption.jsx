import Avatar from './Avatar';

/** Returns the ChoiceField option for `child`. */
export const createChildOption = child => ({
  value: child.id,
  label: child.name,
  picture: (
    <Avatar color={child.avatarColor} animal={child.avatarAnimal} size={32} />
  ),
});
