module.exports = {
  // nativewind/babel includes the Reanimated plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
};
