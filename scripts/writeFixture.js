// Writes test/fixtures/version<N>.db for the current database format version.
// Run it once after adding a migration: node scripts/writeFixture.js
require('@babel/register')({
  configFile: false,
  presets: ['module:@react-native/babel-preset'],
});

const fs = require('node:fs');
const path = require('node:path');
const { openDatabase } = require('../src/db/database');
const { MIGRATIONS } = require('../src/db/migrations');
const { openSqliteDriver } = require('../test/fakes/sqliteDriver');
const { seedFixture } = require('../test/fixtures/seedFixture');

const FIXTURE_PATH = path.join(
  __dirname,
  `../test/fixtures/version${MIGRATIONS.length}.db`,
);

const writeFixture = async () => {
  const database = openDatabase(() => openSqliteDriver(FIXTURE_PATH));
  const { recoveryCode } = await seedFixture(database).finally(database.close);
  console.log(`Wrote ${FIXTURE_PATH} with recovery code ${recoveryCode}`);
};

if (fs.existsSync(FIXTURE_PATH)) {
  console.error(`${FIXTURE_PATH} exists, and a fixture is never overwritten.`);
  process.exitCode = 1;
} else {
  writeFixture().catch(error => {
    fs.rmSync(FIXTURE_PATH, { force: true });
    throw error;
  });
}
