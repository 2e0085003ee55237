module.exports = require('./support/createPhoneProject')('android');
