module.exports = require('../support/createNodeProject')('server');
