const {closeConnections} = require('./servers');

afterAll(closeConnections);
