// Compiles an SVG file to a component with the options in .svgrrc, as Metro does.
const { transform } = require('@svgr/core');
const { createTransformer } = require('babel-jest');

const babelTransformer = createTransformer();

module.exports = {
  process(source, filePath, options) {
    const componentSource = transform.sync(source, {}, { filePath });
    return babelTransformer.process(componentSource, filePath, options);
  },
};
