// The child process of the SIGKILL tests. It runs the workload on `filePath`
// from `startIndex` and prints a line after each command. With `killAtWrite`,
// it sends itself SIGKILL directly after that many writing statements.
import fs from 'node:fs';
import { openDatabase } from '../../../src/db/database';
import { openSqliteDriver } from '../../fakes/sqliteDriver';
import { runWorkloadCommand } from './workload';

const STDOUT_DESCRIPTOR = 1;
const WRITE_STATEMENT = /^(INSERT|REPLACE|UPDATE|DELETE)/;

const { filePath, startIndex, killAtWrite } = JSON.parse(process.argv[2]);
const driver = openSqliteDriver(filePath);
let writeCount = 0;

const execute = (sql, params) => {
  const rows = driver.execute(sql, params);
  if (WRITE_STATEMENT.test(sql)) {
    writeCount += 1;
  }
  if (writeCount === killAtWrite) {
    process.kill(process.pid, 'SIGKILL');
  }
  return rows;
};

const database = openDatabase(() => ({ ...driver, execute }));
for (let commandIndex = startIndex; ; commandIndex += 1) {
  runWorkloadCommand(database, commandIndex);
  // Unbuffered. It throws, and so ends this process, if the parent has exited.
  fs.writeSync(STDOUT_DESCRIPTOR, `${commandIndex}\n`);
}
