module.exports = () => globalThis.standIn.kill('SIGKILL');
