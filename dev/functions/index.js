// CommonJS, because an ES module cannot export names that are computed at run time.
const { createFunctions } = require('../../functions/createFunctions.js');
const { createDevDependencies } = require('../backEnd/dependencies.js');

module.exports = createFunctions(createDevDependencies(process.env.TABLECALL_PUBLIC_HOST));
