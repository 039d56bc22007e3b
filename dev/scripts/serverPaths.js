const path = require('node:path');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

module.exports = { PYTHON_PATH, SERVER_DIRECTORY };
