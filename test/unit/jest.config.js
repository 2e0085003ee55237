module.exports = require('../support/createNodeProject')('unit');
