module.exports = require('../support/createNodeProject')('sync');
