// Plain JavaScript, since a thread loads it from source with no compiler.
import Database from 'better-sqlite3';
import { parentPort, workerData } from 'node:worker_threads';

const connection = new Database(workerData, { fileMustExist: true });
connection.pragma('synchronous = FULL');

parentPort?.on('message', order => {
  if (order === 'close') {
    connection.close();
    return parentPort?.close();
  }
  try {
    connection.pragma('wal_checkpoint(passive)');
    parentPort?.postMessage(null);
  } catch (error) {
    parentPort?.postMessage(String(error));
  }
});
