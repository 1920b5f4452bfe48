export const AVATAR_COLORS = [
  'violet',
  'orange',
  'blue',
  'pink',
  'teal',
  'yellow',
  'red',
  'green',
];

export const AVATAR_ANIMALS = [
  'fox',
  'panda',
  'bear',
  'rabbit',
  'lion',
  'owl',
  'frog',
  'cat',
];

const findUnused = (options, usedOptions) =>
  options.find(option => !usedOptions.includes(option)) ??
  options[usedOptions.length % options.length];

/** Returns a colour and an animal that none of `children` has, if any is left. */
export const getDefaultAvatar = children => ({
  avatarColor: findUnused(
    AVATAR_COLORS,
    children.map(child => child.avatarColor),
  ),
  avatarAnimal: findUnused(
    AVATAR_ANIMALS,
    children.map(child => child.avatarAnimal),
  ),
});
