module.exports = require('./support/createPhoneProject')('ios');
